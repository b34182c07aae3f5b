import { useSyncExternalStore } from 'react';
import { isOnline } from '@/domain/messaging';
import { SECOND } from '@/domain/time';
import { serverNow } from '@/lib/api/clock';
import { useChatState } from '@/stores/chat';

const TICK = 5 * SECOND;
const watchers = new Set();
let ticking;

// One timer serves every avatar, and runs only while one has a presence to age.
function watchClock(onTick) {
  if (watchers.size === 0)
    ticking = setInterval(() => watchers.forEach((tell) => tell()), TICK);
  watchers.add(onTick);
  return () => {
    watchers.delete(onTick);
    if (watchers.size === 0) clearInterval(ticking);
  };
}

const ignoreClock = () => () => {};

/** `{ online, seenAt }`, as far as chat has heard. `seenAt` is null if it has not. */
export function usePresence(userId) {
  const seenAt = useChatState(
    ({ presence }) => Date.parse(presence[userId]) || null
  );
  const online = useSyncExternalStore(
    seenAt === null ? ignoreClock : watchClock,
    () => seenAt !== null && isOnline(seenAt, serverNow())
  );
  return { online, seenAt };
}
