import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { useReportReview } from '@/hooks/reviews/useReviewWrites';

const TOPICS = ['abuse', 'private', 'fake', 'wrongTarget', 'spam', 'other'];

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
      topics={TOPICS.map((topic) => t(`reviews.report.reasons.${topic}`))}
      send={(reason) => report.mutateAsync({ id: review.id, reason })}
    />
  );
}
