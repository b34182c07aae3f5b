import { StyleSheet } from 'react-native';
import { Button, Card, Notice, Row, Text } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { publicGrade } from '@/domain/reviews';
import { useDeleteReview } from '@/hooks/reviews/useReviewWrites';
import { useTranslation } from '@/hooks/useTranslation';
import { confirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { draftKey, dropDraft } from '@/stores/reviewDrafts';
import { ReviewBody } from './ReviewBody';
import { ReviewByline } from './ReviewByline';

const NOTICES = {
  reported: { tone: 'warning', icon: 'hourglass-empty' },
  hidden: { tone: 'warning', icon: 'visibility-off' },
  superseded: { tone: 'neutral', icon: 'visibility-off' },
  approved: { tone: 'brand', icon: 'check-circle' },
};

function standingOf({ status, outcome }) {
  if (outcome === 'superseded' || status === 'visible') return outcome;
  return status;
}

/** The user's own review, with what became of it. No `editHref`, no editing. */
export function OwnReviewCard({ review, heading, editHref }) {
  const { t } = useTranslation();
  const remove = useDeleteReview();
  const standing = standingOf(review);

  async function askToDelete() {
    const agreed = await confirm({
      title: t('reviews.delete.title'),
      message: t('reviews.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    remove.mutate(review.id, {
      onSuccess() {
        dropDraft(
          draftKey(review.professorId ?? review.universityId, review.id)
        );
        showToast(t('reviews.delete.done'));
      },
    });
  }

  return (
    <Card role="article" style={styles.card}>
      {heading ?? (
        <Text variant="label" color="brand">
          {t('reviews.yours')}
        </Text>
      )}
      {NOTICES[standing] && (
        <Notice
          {...NOTICES[standing]}
          message={t(`reviews.standing.${standing}`)}
        />
      )}
      <ReviewByline
        review={{ ...review, author: review.anonymous ? null : review.author }}
      />
      <ReviewBody review={{ ...review, grade: publicGrade(review) }} />
      <Row wrap gap="none">
        <Text variant="detail" color="muted" style={styles.votes}>
          {review.helpfulCount > 0 &&
            t('reviews.helpfulWithCount', { total: review.helpfulCount })}
        </Text>
        {editHref && (
          <Button
            variant="plain"
            compact
            icon="edit"
            label={t('common.edit')}
            needsNetwork
            href={editHref}
          />
        )}
        <Button
          variant="plain"
          compact
          icon="delete"
          label={t('common.delete')}
          needsNetwork
          loading={remove.isPending}
          onPress={askToDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    marginVertical: SPACE.sm,
    paddingBottom: SPACE.xs,
    gap: SPACE.sm,
  },
  votes: { flex: 1 },
});
