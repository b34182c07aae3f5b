import { Avatar, Column, Icon, Row, ScoreChip, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';

// Others' reviews are dated the first of a month in UTC, which is still the
// month before on a phone west of Greenwich.
const midMonth = (iso) => `${iso.slice(0, 7)}-15T00:00:00Z`;

/** Who wrote a review, and its score. Its author too sees only the month, as others do. */
export function ReviewByline({ review }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { author, verified, createdAt, overall } = review;

  return (
    <Row gap="md">
      <Avatar name={author?.displayName} url={author?.avatarUrl} size={36} />
      <Column gap="none" grow>
        <Text variant="label" numberOfLines={1}>
          {author?.displayName ?? t('reviews.student')}
        </Text>
        <Row wrap>
          <Text variant="caption" color="muted">
            {format.month(midMonth(createdAt))}
          </Text>
          {verified && (
            <Row gap="xs">
              <Icon name="verified" size={14} color="brand" />
              <Text variant="caption" color="brand">
                {t('reviews.verified')}
              </Text>
            </Row>
          )}
        </Row>
      </Column>
      <ScoreChip value={overall} />
    </Row>
  );
}
