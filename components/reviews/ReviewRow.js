import { StyleSheet } from 'react-native';
import { Badge, Chip, Column, IconButton, Row } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { useToggleHelpful } from '@/hooks/reviews/useReviewWrites';
import { useOnline } from '@/hooks/useOnline';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { ReviewBody } from './ReviewBody';
import { ReviewByline } from './ReviewByline';

/** Someone else's review. Rows are recycled, so the list holds the report sheet. */
export function ReviewRow({ review, onReport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useOnline();
  const toggleHelpful = useToggleHelpful();
  const { helpfulCount, votedHelpful, reportedByMe } = review;

  return (
    <Column role="article" style={styles.row}>
      <ReviewByline review={review} />
      <ReviewBody review={review} />
      <Row between>
        <Chip
          role="checkbox"
          icon={votedHelpful ? 'thumb-up' : 'thumb-up-off-alt'}
          label={
            helpfulCount > 0
              ? t('reviews.helpfulWithCount', { total: helpfulCount })
              : t('reviews.helpful')
          }
          selected={votedHelpful}
          disabled={!isOnline}
          onPress={() => toggleHelpful.mutate(review)}
        />
        {reportedByMe ? (
          <Badge
            icon="flag"
            label={t('reviews.report.done')}
            style={styles.reported}
          />
        ) : (
          <IconButton
            icon="outlined-flag"
            label={t('reviews.report.title')}
            color="muted"
            needsNetwork
            onPress={() => onReport(review)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    marginHorizontal: GUTTER,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  reported: { alignSelf: 'center' },
}));
