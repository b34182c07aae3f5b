export { NewBookingScreen as default } from '@/components/tutoring/bookings/NewBookingScreen';
