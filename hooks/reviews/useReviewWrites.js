import { useWrite } from '@/hooks/useWrite';
import {
  patchReview,
  patchSaved,
  RATED_KEYS,
  REVIEW_KEYS,
} from '@/lib/reviews/cache';
import {
  deleteReview,
  reportReview,
  saveReview,
  setHelpful,
  setSaved,
} from '@/lib/reviews/service';

export const useSaveReview = (type, id) =>
  useWrite({
    mutationFn: (review) => saveReview(type, id, review),
    invalidates: RATED_KEYS,
  });

export const useDeleteReview = () =>
  useWrite({ mutationFn: deleteReview, invalidates: RATED_KEYS });

export const useReportReview = () =>
  useWrite({
    mutationFn: reportReview,
    onSuccess: (_, { id }) => patchReview(id, { reportedByMe: true }),
    // The third report hides the review, which changes the numbers.
    invalidates: RATED_KEYS,
  });

const voteOf = ({ helpfulCount, votedHelpful }) => ({
  helpfulCount,
  votedHelpful,
});

const flipped = ({ helpfulCount, votedHelpful }) => ({
  helpfulCount: helpfulCount + (votedHelpful ? -1 : 1),
  votedHelpful: !votedHelpful,
});

// Both toggles show at once, and a `scope` sends quick taps in their order.

export const useToggleHelpful = () =>
  useWrite({
    scope: { id: 'helpful' },
    mutationFn: (review) => setHelpful({ id: review.id, ...flipped(review) }),
    onMutate: (review) => patchReview(review.id, flipped(review)),
    onError: (_, review) => patchReview(review.id, voteOf(review)),
  });

export const useSetSaved = () =>
  useWrite({
    scope: { id: 'saved' },
    mutationFn: setSaved,
    onMutate: patchSaved,
    onError: (_, entry) => patchSaved({ ...entry, saved: !entry.saved }),
    invalidates: [REVIEW_KEYS.saved],
  });
