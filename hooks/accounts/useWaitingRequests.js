import { useConnectionCounts } from '@/hooks/connections/useConnections';
import { useBookingCounts } from '@/hooks/tutoring/useBookings';

/** How many requests wait for my answer, by kind. */
export function useWaitingRequests() {
  const connections = useConnectionCounts().data?.incoming ?? 0;
  const lessons = useBookingCounts().data?.requested ?? 0;
  return { connections, lessons };
}
