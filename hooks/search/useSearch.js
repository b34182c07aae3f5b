import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MINUTE } from '@/domain/time';
import { useOnline } from '@/hooks/useOnline';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { outranking } from '@/lib/search/outranking';
import { fetchMatches } from '@/lib/search/service';

const BEST_OVERALL = 3;

// Every keystroke is a query, so they are neither saved nor kept for long.
const FLEETING = { gcTime: 5 * MINUTE, meta: { persist: false } };

/** `search` is `{ q, type?, emirate?, universityId? }`. Rows stay while the next ones load. */
export const useSearch = (search) =>
  usePagedQuery({
    queryKey: ['search', 'matches', search],
    fetchPage: (cursor) => fetchMatches({ ...search, cursor }),
    enabled: Boolean(search.q),
    keepPrevious: true,
    ...FLEETING,
  });

/** The few matches of other types that are better than any of `type`. */
export function useBetterMatches({ type, ...search }) {
  const { data } = useQuery({
    queryKey: ['search', 'best', search],
    queryFn: () => fetchMatches({ ...search, limit: BEST_OVERALL }),
    enabled: Boolean(search.q),
    // Offline nothing will replace them, and they would pass for the answer.
    placeholderData: useOnline() ? keepPreviousData : undefined,
    ...FLEETING,
  });
  return outranking(data?.items ?? [], type);
}
