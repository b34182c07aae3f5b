export { BookingScreen as default } from '@/components/tutoring/bookings/BookingScreen';
