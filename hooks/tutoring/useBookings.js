import { useQuery } from '@tanstack/react-query';
import { useMe } from '@/hooks/accounts/useMe';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import { invalidate, queryClient } from '@/lib/query/client';
import { REVIEW_KEYS } from '@/lib/reviews/cache';
import {
  actOnBooking,
  fetchBooking,
  fetchBookingCounts,
  fetchBookings,
  requestBooking,
} from '@/lib/tutoring/service';
import { BOOKED_KEYS, TUTORING_KEY } from './keys';

const bookingKey = (id) => [...TUTORING_KEY, 'booking', id];

/** `filters` are `role` (student or tutor) and `when` (upcoming or past). */
export const useBookings = (filters) =>
  usePagedQuery({
    queryKey: [...TUTORING_KEY, 'bookings', filters],
    fetchPage: (cursor) => fetchBookings(filters, cursor),
  });

export function useBookingCounts() {
  const { role } = useMe();
  return useQuery({
    queryKey: [...TUTORING_KEY, 'counts'],
    queryFn: fetchBookingCounts,
    enabled: role !== 'student',
  });
}

export const useBooking = (id) =>
  useQuery({ queryKey: bookingKey(id), queryFn: () => fetchBooking(id) });

// A refusal means that the slot or the booking has moved on, so it reloads too.
const useBookingWrite = (mutationFn) =>
  useWrite({
    mutationFn,
    onSuccess: (booking) =>
      queryClient.setQueryData(bookingKey(booking.id), booking),
    onSettled: () => void invalidate(...BOOKED_KEYS, REVIEW_KEYS.mine),
  });

export const useRequestBooking = () => useBookingWrite(requestBooking);
export const useActOnBooking = () => useBookingWrite(actOnBooking);
