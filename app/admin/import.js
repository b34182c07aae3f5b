export { ImportScreen as default } from '@/components/catalog/import/ImportScreen';
