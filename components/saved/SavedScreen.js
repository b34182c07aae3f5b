import { CourseRow } from '@/components/catalog/CourseRow';
import { ProfessorRow } from '@/components/catalog/ProfessorRow';
import {
  IconButton,
  PagedList,
  ScreenHeader,
  useIsCramped,
} from '@/components/ui';
import { HOME } from '@/constants/navigation';
import { MAX_COMPARED, MIN_COMPARED } from '@/domain/comparison';
import { useSaved } from '@/hooks/reviews/useReviewLists';
import { useSetSaved } from '@/hooks/reviews/useReviewWrites';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { compareHref } from '@/lib/navigation/links';

export function SavedScreen() {
  const { t } = useTranslation();
  const query = useSaved();
  const setSaved = useSetSaved();
  // Beside a score and a button, a narrow window has no room for an avatar.
  const narrowed = useIsCramped(360) && { leading: null };
  const professorIds = (query.data?.items ?? [])
    .filter(({ type }) => type === 'professor')
    .map(({ id }) => id);

  function remove({ type, id }) {
    const undo = {
      label: t('common.undo'),
      onPress: () => setSaved.mutate({ type, id, saved: true }),
    };
    setSaved.mutate(
      { type, id, saved: false },
      { onSuccess: () => showToast(t('saved.removed'), { action: undo }) }
    );
  }

  function renderEntry(entry) {
    const actions = (
      <IconButton
        icon="bookmark"
        label={t('saved.removeNamed', { name: entry.name })}
        needsNetwork
        onPress={() => remove(entry)}
      />
    );
    return entry.type === 'course' ? (
      <CourseRow course={entry} actions={actions} {...narrowed} />
    ) : (
      <ProfessorRow professor={entry} actions={actions} {...narrowed} />
    );
  }

  return (
    <>
      <ScreenHeader
        title={t('saved.title')}
        actions={
          professorIds.length >= MIN_COMPARED && (
            <IconButton
              icon="compare-arrows"
              label={t('compare.title')}
              href={compareHref(
                'professor',
                professorIds.slice(0, MAX_COMPARED)
              )}
            />
          )
        }
      />
      <PagedList
        query={query}
        renderItem={renderEntry}
        empty={{
          icon: 'bookmark-border',
          title: t('saved.empty'),
          message: t('saved.emptyMessage'),
          action: { label: t('saved.explore'), href: HOME },
        }}
      />
    </>
  );
}
