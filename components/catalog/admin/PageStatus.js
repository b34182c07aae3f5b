import { Choice } from '@/components/ui';
import { PROFESSOR_STATUSES } from '@/domain/catalog';
import { useSetStatus } from '@/hooks/catalog/useCatalogAdmin';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { confirm } from '@/lib/feedback/confirm';

/** Opens, locks or withdraws a professor's page, at once and after asking. */
export function PageStatus({ professor: { id, name, status } }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const setStatus = useSetStatus();

  async function change(next) {
    if (next === status) return;
    const isSure = await confirm({
      title: t(`catalog.status.${next}.confirm`, { name }),
      message: t(`catalog.status.${next}.about`),
      confirmLabel: t(`catalog.status.${next}.action`),
      destructive: next === 'withdrawn',
    });
    if (isSure) setStatus.mutate({ id, status: next });
  }

  return (
    <Choice
      label={t('catalog.status.label')}
      hint={t(`catalog.status.${status}.about`)}
      options={PROFESSOR_STATUSES.map((value) => ({
        value,
        label: t(`catalog.status.${value}.name`),
      }))}
      value={status}
      disabled={!isOnline || setStatus.isPending}
      onChange={change}
    />
  );
}
