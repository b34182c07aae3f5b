import { useState } from 'react';
import { ProfessorRow } from '@/components/catalog/ProfessorRow';
import { Column, SearchField, Sheet, SheetList } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useRankings } from '@/hooks/reviews/useReviewLists';
import { useCoursePage } from '@/hooks/reviews/useTargetPage';
import { useSearch } from '@/hooks/search/useSearch';
import { useDebounced } from '@/hooks/useDebounced';
import { useTranslation } from '@/hooks/useTranslation';

/** Picks a professor to compare with `beside`, if there is one yet. */
export function ProfessorSheet({ open, onClose, onPick, ...choices }) {
  const { t } = useTranslation();

  function pick(professor) {
    onClose();
    onPick(professor);
  }

  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title={t('compare.add.professor')}
    >
      <ProfessorChoices onPick={pick} {...choices} />
    </Sheet>
  );
}

function ProfessorChoices({ beside, courseId, exclude, onPick }) {
  const { t } = useTranslation();
  const me = useMe();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const matches = useSearch({ q, type: 'professor' });
  const course = useCoursePage(courseId);
  const colleagues = useRankings('professor', {
    universityId: (beside ?? me).universityId,
    department: beside?.department ?? undefined,
  });

  // Before any typing: who else teaches the course, or else the same department.
  const query = q ? matches : courseId ? course : colleagues;
  const offered = query.data?.items ?? query.data?.professors;

  return (
    <>
      <Column padded>
        <SearchField
          label={t('compare.search')}
          value={typed}
          onChange={setTyped}
        />
      </Column>
      <SheetList
        query={query}
        items={offered?.filter(({ id }) => !exclude.includes(id))}
        empty={{
          icon: 'person-search',
          title: t(q ? 'compare.nobody' : 'compare.search'),
          message: t('compare.nobodyMessage'),
        }}
        renderItem={(professor) => (
          <ProfessorRow
            professor={professor}
            hideUniversity={!q}
            href={undefined}
            onPressIn={undefined}
            onPress={() => onPick(professor)}
          />
        )}
      />
    </>
  );
}
