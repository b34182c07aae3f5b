import { SECOND } from '@/domain/time';

// In a browser nothing releases the player, so its own clock would never stop.
export function followPlayer(_player, seconds, listener) {
  const timer = setInterval(listener, seconds * SECOND);
  return { remove: () => clearInterval(timer) };
}
