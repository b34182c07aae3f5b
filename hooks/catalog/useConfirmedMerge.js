import { useTranslation } from '@/hooks/useTranslation';
import { entryName } from '@/lib/catalog/names';
import { confirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { useMerge } from './useCatalogAdmin';

/** Gives a function that asks first, since a merge cannot be undone. */
export function useConfirmedMerge(type, onMerged) {
  const { t } = useTranslation();
  const merge = useMerge();

  return async function mergeInto(from, into) {
    const names = { from: entryName(from), into: entryName(into) };
    const isSure = await confirm({
      title: t('catalog.merge.confirmTitle'),
      message: t(`catalog.merge.confirm.${type}`, names),
      confirmLabel: t('catalog.merge.action'),
      destructive: true,
    });
    if (!isSure) return;
    merge.mutate(
      { type, id: from.id, intoId: into.id },
      {
        onSuccess() {
          showToast(t('catalog.merge.done', names));
          onMerged?.(into);
        },
      }
    );
  };
}
