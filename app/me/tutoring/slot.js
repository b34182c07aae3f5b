export { NewSlotScreen as default } from '@/components/tutoring/dashboard/NewSlotScreen';
