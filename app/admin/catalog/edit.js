export { EditEntryScreen as default } from '@/components/catalog/admin/EditEntryScreen';
