import { usePagedQuery } from '@/hooks/usePagedQuery';

/** Other moderators change such a list, and a ruling may erase its text: it stays off the disk. */
export const useModeratorList = (queryKey, fetchPage) =>
  usePagedQuery({
    queryKey,
    fetchPage,
    staleTime: 0,
    meta: { persist: false },
  });
