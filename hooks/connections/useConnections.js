import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWrite } from '@/hooks/useWrite';
import {
  connect,
  disconnect,
  fetchConnections,
  fetchCounts,
} from '@/lib/connections/service';
import { withState } from '@/lib/connections/withState';
import { invalidate, queryClient } from '@/lib/query/client';
import { CONNECTIONS_KEY, PEOPLE_KEY } from './keys';

/** `state` is connected, incoming or requested. */
export const useConnections = (state) =>
  usePagedQuery({
    queryKey: [...CONNECTIONS_KEY, 'list', state],
    fetchPage: (cursor) => fetchConnections(state, cursor),
  });

export const useConnectionCounts = () =>
  useQuery({ queryKey: [...CONNECTIONS_KEY, 'counts'], queryFn: fetchCounts });

/** Changes a person in place, so that a tapped suggestion stays under the thumb. */
export function showState(id, state) {
  queryClient.setQueriesData({ queryKey: PEOPLE_KEY }, (data) =>
    withState(data, id, state)
  );
  invalidate(CONNECTIONS_KEY);
}

/** Asks, or accepts. */
export const useConnect = () =>
  useWrite({
    mutationFn: connect,
    onSuccess: ({ state }, id) => showState(id, state),
  });

/** Withdraws, declines or removes. */
export const useDisconnect = () =>
  useWrite({
    mutationFn: disconnect,
    onSuccess: (_, id) => showState(id, 'none'),
  });
