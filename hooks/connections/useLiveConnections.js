import { useServerEvent } from '@/hooks/messaging/useServerEvent';
import { invalidate } from '@/lib/query/client';
import { CONNECTIONS_KEY, PEOPLE_KEY } from './keys';
import { showState } from './useConnections';

/** Keeps requests and their count current. Mounted once while signed in. */
export function useLiveConnections() {
  useServerEvent('connection_changed', ({ otherId, state }) =>
    showState(otherId, state)
  );
  useServerEvent('connected', () =>
    invalidate(CONNECTIONS_KEY, [...PEOPLE_KEY, 'profile'])
  );
}
