export { EditOfferScreen as default } from '@/components/tutoring/dashboard/EditOfferScreen';
