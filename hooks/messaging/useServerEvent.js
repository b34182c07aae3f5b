import { useEffect, useEffectEvent } from 'react';
import { onServerEvent } from '@/lib/messaging/serverEvents';

/** Calls `handle(frame)` for each live frame of a type. `connected` follows any gap. */
export function useServerEvent(type, handle) {
  const onFrame = useEffectEvent(handle);
  useEffect(() => onServerEvent(type, (frame) => onFrame(frame)), [type]);
}
