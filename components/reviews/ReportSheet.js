import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { useReportReview } from '@/hooks/reviews/useReviewWrites';
import { useTranslation } from '@/hooks/useTranslation';

/** Open while there is a `review` to report. */
export function ReportSheet({ review, onClose }) {
  const { t } = useTranslation();
  const report = useReportReview();
  if (!review) return null;

  return (
    <ReasonSheet
      open
      onClose={onClose}
      title={t('reviews.report.title')}
      explanation={t('reviews.report.explain')}
      kind="review"
      send={(reason) => report.mutateAsync({ id: review.id, reason })}
    />
  );
}
