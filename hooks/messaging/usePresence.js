import { useSyncExternalStore } from 'react';
import { isOnline } from '@/domain/messaging';
import { SECOND } from '@/domain/time';
import { serverNow } from '@/lib/api/clock';
import { useChatState } from '@/stores/chat';

const TICK = 5 * SECOND;

function watchClock(onTick) {
  const ticking = setInterval(onTick, TICK);
  return () => clearInterval(ticking);
}

/** `{ online, seenAt }`, as far as chat has heard. `seenAt` is null if it has not. */
export function usePresence(userId) {
  const seenAt = useChatState(
    ({ presence }) => Date.parse(presence[userId]) || null
  );
  const online = useSyncExternalStore(
    watchClock,
    () => seenAt !== null && isOnline(seenAt, serverNow())
  );
  return { online, seenAt };
}
