export { MyBookingsScreen as default } from '@/components/tutoring/bookings/MyBookingsScreen';
