import { ButtonRow, Footer } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { compareHref, formHref } from '@/lib/navigation/links';
import { draftKey, useHasDraft } from '@/stores/reviewDrafts';

export function RateBar({ type, page: { id, courseId, locked } }) {
  const { t } = useTranslation();
  const hasDraft = useHasDraft(draftKey(id));
  const compare = {
    variant: 'tonal',
    icon: 'compare-arrows',
    label: t('compare.title'),
    href: compareHref(type, [id], courseId),
  };
  const rate = {
    icon: hasDraft ? undefined : 'star',
    label: t(hasDraft ? 'pages.resume' : 'pages.rate'),
    needsNetwork: true,
    href: formHref(type, id, { courseId: hasDraft ? null : courseId }),
  };

  return (
    <Footer>
      <ButtonRow buttons={[compare, !locked && rate]} />
    </Footer>
  );
}
