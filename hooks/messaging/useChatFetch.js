import { useMutation } from '@tanstack/react-query';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/stores/session';

// Chat does not run for a suspended account, so no request brings this refusal.
const SUSPENDED = { status: 403, code: 'account_suspended' };

/**
 * Chat data lives in its own store. This gives a fetch into that store the shape
 * of a paged query, so that the kit draws its five states.
 */
export function useChatFetch({ data, hasMore, load, loadMore }) {
  const isOnline = useOnline();
  const isSuspended = useSession(({ user }) => user?.suspended);
  const first = useMutation({ mutationFn: load, networkMode: 'always' });
  const more = useMutation({ mutationFn: loadMore, networkMode: 'always' });

  return {
    data,
    error: isSuspended ? SUSPENDED : first.error,
    isPaused: !isOnline,
    isFetching: first.isPending,
    hasNextPage: hasMore && isOnline,
    isFetchingNextPage: more.isPending,
    isFetchNextPageError: more.isError,
    fetchNextPage: () => more.mutate(),
    // The failure is in `error`.
    refetch: () => first.mutateAsync().catch(() => {}),
  };
}
