import { useServerEvent } from '@/hooks/messaging/useServerEvent';
import { invalidate } from '@/lib/query/client';
import { BOOKED_KEYS } from './keys';

const reload = () => invalidate(...BOOKED_KEYS);

/** Keeps bookings and slots current. Mounted once while signed in. */
export function useLiveTutoring() {
  useServerEvent('tutoring_changed', reload);
  useServerEvent('connected', reload);
}
