export { CatalogAdminScreen as default } from '@/components/catalog/admin/CatalogAdminScreen';
