import { Avatar, Card, ListRow } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';

export function SubscriptionSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const { tier, tierExpiresAt } = useMe();
  const date = tierExpiresAt && format.date(tierExpiresAt);
  const whenFree = date
    ? t('billing.ended', { date })
    : t('billing.invitation');

  return (
    <Card flush>
      <ListRow
        href="/paywall"
        leading={<Avatar icon="workspace-premium" size={44} />}
        title={t(`billing.plan.${tier}`)}
        subtitle={tier === 'free' ? whenFree : t('billing.until', { date })}
      />
    </Card>
  );
}
