import { QueryClient } from '@tanstack/react-query';
import { DAY, SECOND } from '@/domain/time';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND,
      gcTime: DAY,
      retry: (failures, error) => error.isTemporary && failures < 1,
    },
    // A write fails at once offline. Queued, it would surprise the user later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Marks every query under each key as stale, and reloads those on screen. */
export const invalidate = (...keys) =>
  Promise.all(
    keys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))
  );

export const reloadAll = () => queryClient.invalidateQueries();
