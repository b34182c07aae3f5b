import { ButtonRow } from '@/components/ui';
import { DECISIONS } from '@/domain/reviews';
import { useTranslation } from '@/hooks/useTranslation';

const LOOKS = {
  approve: { icon: 'check', variant: 'tonal' },
  hide: { icon: 'visibility-off', variant: 'danger' },
};

/** Approve and Hide, for one review or, with a `count`, for those selected. */
export function RulingButtons({ count, disabled, onRule }) {
  const { t } = useTranslation();
  const buttons = DECISIONS.map((decision) => ({
    ...LOOKS[decision],
    label: t(`moderation.${count ? 'ruleSelected' : 'rule'}.${decision}`, {
      selected: count,
    }),
    onPress: () => onRule(decision),
  }));

  return (
    <ButtonRow
      needsNetwork
      compact={!count}
      disabled={disabled}
      buttons={buttons}
    />
  );
}
