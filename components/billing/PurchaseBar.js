import { Button, Footer, Text } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { usePurchase, useRestore } from '@/hooks/billing/useBilling';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';

export function PurchaseBar({ tier, onUnlocked }) {
  const { t } = useTranslation();
  const me = useMe();
  const purchase = usePurchase();
  const restore = useRestore();

  function announce(user) {
    if (!user || user.tier === 'free') return;
    showToast(t('billing.active', { tier: t(`billing.tiers.${user.tier}`) }));
    if (user.tier !== me.tier) onUnlocked?.();
  }

  return (
    <Footer>
      {restore.isSuccess && me.tier === 'free' && (
        <Text role="alert" variant="detail" color="muted" center>
          {t('billing.nothingToRestore')}
        </Text>
      )}
      {tier && (
        <Button
          label={t('billing.subscribe', { tier: t(`billing.tiers.${tier}`) })}
          needsNetwork
          loading={purchase.isPending}
          onPress={() => purchase.mutate(tier, { onSuccess: announce })}
        />
      )}
      <Button
        variant="plain"
        compact
        label={t('billing.restore')}
        needsNetwork
        loading={restore.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess: announce })}
      />
    </Footer>
  );
}
