import { Button } from '@/components/ui';
import { useBar } from '@/hooks/moderation/useModeration';
import { useTranslation } from '@/hooks/useTranslation';
import { confirm } from '@/lib/feedback/confirm';

/** Bars a review's author after a question, or lifts the bar set through it. */
export function BarButton({ reviewId, barred, variant = 'plain' }) {
  const { t } = useTranslation();
  const bar = useBar();

  const askToBar = () =>
    confirm({
      title: t('moderation.bar.question'),
      message: t('moderation.bar.effect'),
      confirmLabel: t('moderation.bar.confirm'),
      destructive: true,
    });

  async function toggle() {
    if (barred || (await askToBar())) bar.mutate({ reviewId, barred: !barred });
  }

  return (
    <Button
      compact
      needsNetwork
      variant={variant}
      label={t(barred ? 'moderation.bar.lift' : 'moderation.bar.action')}
      loading={bar.isPending}
      onPress={toggle}
    />
  );
}
