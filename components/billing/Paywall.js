import { useState } from 'react';
import {
  Column,
  Notice,
  QueryState,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '@/components/ui';
import { DAILY_MESSAGES, PAID_TIERS, tierIncludes } from '@/domain/tiers';
import { useMe, useMeQuery } from '@/hooks/accounts/useMe';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useTiers } from '@/hooks/billing/useBilling';
import { useTranslation } from '@/hooks/useTranslation';
import { PurchaseBar } from './PurchaseBar';
import { TierCard } from './TierCard';

/** `reason` names the words on top, and `minTier` is offered first. */
export function Paywall({ reason = 'general', minTier = 'pro', onUnlocked }) {
  const { t } = useTranslation();
  const me = useMe();
  // The tier may have expired since the user was last loaded.
  useMeQuery();
  const { purchases } = useMeta();
  const tiers = useTiers();
  const [picked, setPicked] = useState(minTier);
  const onSale =
    purchases === false
      ? []
      : PAID_TIERS.filter((tier) => !tierIncludes(me.tier, tier));
  const chosen = onSale.includes(picked) ? picked : onSale[0];
  const pitch = `billing.reasons.${me.tier === 'max' ? 'hasAll' : reason}`;

  return (
    <>
      <ScreenHeader title={t('billing.title')} />
      <QueryState query={tiers}>
        {(offers) => (
          <ScrollScreen>
            <Column gap="xs">
              <Text role="heading" aria-level={2} variant="title">
                {t(`${pitch}.title`)}
              </Text>
              <Text color="muted">{t(`${pitch}.message`)}</Text>
            </Column>
            {purchases === false && (
              <Notice
                tone="warning"
                message={t('errors.purchases_unavailable')}
              />
            )}
            <Column
              gap="md"
              {...(chosen && {
                role: 'radiogroup',
                'aria-label': t('billing.title'),
              })}
            >
              {offers.map((offer) => (
                <TierCard
                  key={offer.tier}
                  offer={offer}
                  selected={offer.tier === chosen}
                  onPress={
                    onSale.includes(offer.tier)
                      ? () => setPicked(offer.tier)
                      : undefined
                  }
                />
              ))}
            </Column>
            <Text variant="detail" color="muted">
              {t('billing.alwaysFree', { count: DAILY_MESSAGES.free })}
            </Text>
            {purchases && chosen && offers.every(({ price }) => !price) && (
              <Notice message={t('billing.noCharge')} />
            )}
          </ScrollScreen>
        )}
      </QueryState>
      {purchases !== false && (
        <PurchaseBar tier={chosen} onUnlocked={onUnlocked} />
      )}
    </>
  );
}
