import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { showToast } from '@/lib/feedback/toast';
import {
  fetchAuditLog,
  fetchBars,
  fetchReportedReviews,
  sendRuling,
  setBar,
  undoRuling,
} from '@/lib/moderation/service';
import { RATED_KEYS } from '@/lib/reviews/cache';
import { invalidate } from '@/lib/query/client';
import { useModeratorList } from './useModeratorList';

const MODERATION = ['moderation'];
const AFTER_A_RULING = [MODERATION, ...RATED_KEYS];

export const useReportedReviews = () =>
  useModeratorList([...MODERATION, 'queue'], fetchReportedReviews);

export const useBars = () =>
  useModeratorList([...MODERATION, 'bars'], fetchBars);

export const useAuditLog = () =>
  useModeratorList([...MODERATION, 'log'], fetchAuditLog);

export function useUndoRuling() {
  const { t } = useTranslation();
  return useWrite({
    mutationFn: undoRuling,
    invalidates: AFTER_A_RULING,
    onSuccess: () => showToast(t('moderation.undone')),
  });
}

/** Rules on `{ decision, cases }`, and offers to undo it. */
export function useRuling() {
  const { t } = useTranslation();
  const undo = useUndoRuling();
  return useWrite({
    mutationFn: sendRuling,
    invalidates: AFTER_A_RULING,
    onSuccess: ({ id, count }, { decision }) =>
      showToast(t(`moderation.ruled.${decision}`, { count }), {
        action: { label: t('common.undo'), onPress: () => undo.mutate(id) },
      }),
    // A refusal means that a review was edited or deleted, so show it as it is.
    onError: () => void invalidate(MODERATION),
  });
}

export function useBar() {
  const { t } = useTranslation();
  return useWrite({
    mutationFn: setBar,
    invalidates: [MODERATION],
    onSuccess: (_, { barred }) =>
      showToast(t(barred ? 'moderation.bar.set' : 'moderation.bar.lifted')),
  });
}
