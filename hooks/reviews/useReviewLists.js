import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { REVIEW_KEYS } from '@/lib/reviews/cache';
import {
  fetchMyReviews,
  fetchRankings,
  fetchSaved,
  fetchSuggestions,
} from '@/lib/reviews/service';

const SUGGESTIONS = 3;

export const useRankings = (type, filters) =>
  usePagedQuery({
    queryKey: REVIEW_KEYS.rankings(type, filters),
    fetchPage: (cursor) => fetchRankings(type, { ...filters, cursor }),
  });

export const useMyReviews = () =>
  usePagedQuery({ queryKey: REVIEW_KEYS.mine, fetchPage: fetchMyReviews });

export const useSaved = () =>
  usePagedQuery({ queryKey: REVIEW_KEYS.saved, fetchPage: fetchSaved });

/** Keyed by `courseIds`, so that enrolling in a course brings its professors. */
export const useReviewSuggestions = (courseIds) =>
  useQuery({
    queryKey: [...REVIEW_KEYS.suggestions, courseIds],
    queryFn: () => fetchSuggestions(SUGGESTIONS),
  });
