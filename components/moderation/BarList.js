import { Card, PagedList, Text, UserText } from '@/components/ui';
import { useBars } from '@/hooks/moderation/useModeration';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { BarButton } from './BarButton';

const keyOf = ({ reviewId }) => reviewId;

/** Bars, each known only by the review that it was set through. */
export function BarList() {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <PagedList
      cards
      query={useBars()}
      keyExtractor={keyOf}
      empty={{
        icon: 'block',
        title: t('moderation.bar.none'),
        message: t('moderation.bar.how'),
      }}
      renderItem={({ reviewId, excerpt, createdAt }) => (
        <Card>
          <Text variant="detail" color="muted">
            {t('moderation.bar.since', { date: format.date(createdAt) })}
          </Text>
          <UserText>{excerpt}</UserText>
          <BarButton barred reviewId={reviewId} variant="tonal" />
        </Card>
      )}
    />
  );
}
