export { CoverageScreen as default } from '@/components/catalog/admin/CoverageScreen';
