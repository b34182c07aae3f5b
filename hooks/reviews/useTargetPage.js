import { useQueries, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { queryClient } from '@/lib/query/client';
import { REVIEW_KEYS } from '@/lib/reviews/cache';
import { fetchEntry, fetchReviews } from '@/lib/reviews/service';

// A page comes with its first reviews, so one request draws the whole screen.
function describePage(type, id, { courseId, sort = 'newest' } = {}) {
  const filters = { courseId, sort };
  return {
    queryKey: [...REVIEW_KEYS.page(type, id), filters],
    async fetchPage(cursor) {
      if (cursor) return fetchReviews(type, id, { ...filters, cursor });
      const { reviews, ...page } = await fetchEntry(type, id, filters);
      return { ...page, ...reviews };
    },
  };
}

/** A professor or university, with its reviews as `items`. */
export const useTargetPage = (type, id, filters, options) =>
  usePagedQuery({
    ...describePage(type, id, filters),
    keepPrevious: (key) => key.includes(id),
    ...options,
  });

/** Starts loading a professor ahead, as when a finger lands on their row. */
export function prefetchProfessor(id, filters) {
  const { queryKey, fetchPage } = describePage('professor', id, filters);
  return queryClient.prefetchInfiniteQuery({
    queryKey,
    queryFn: () => fetchPage(),
    initialPageParam: null,
  });
}

export const useCoursePage = (id) =>
  useQuery({
    queryKey: REVIEW_KEYS.course(id),
    queryFn: () => fetchEntry('course', id),
    enabled: Boolean(id),
  });

// An entry that is gone drops out, and two ids that were merged count once.
function asOneQuery(results) {
  const wanted = results.filter(({ error }) => error?.status !== 404);
  const missing = wanted.filter(({ data }) => data === undefined);
  const entries = new Map(wanted.map(({ data }) => [data?.id, data]));
  return {
    data: missing.length === 0 ? [...entries.values()] : undefined,
    error: missing.find(({ error }) => error)?.error,
    isPaused: missing.some(({ isPaused }) => isPaused),
    isFetching: results.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
  };
}

/** The entries with these `ids`. With `courseId` the numbers are that course's. */
export const useCompared = (type, ids, courseId) =>
  useQueries({
    queries: ids.map((id) => ({
      queryKey: REVIEW_KEYS.compared(type, id, courseId),
      async queryFn() {
        const { reviews: _reviews, ...entry } = await fetchEntry(type, id, {
          courseId,
        });
        return entry;
      },
    })),
    combine: asOneQuery,
  });
