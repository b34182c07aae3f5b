import { ProfessorRow } from '@/components/catalog/ProfessorRow';
import { PagedList } from '@/components/ui';
import { useRankings } from '@/hooks/reviews/useReviewLists';
import {
  useBrowsedUniversity,
  useMyCourses,
  useProfessorsAt,
} from '@/hooks/search/useBrowsing';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useTranslation } from '@/hooks/useTranslation';
import { withParams } from '@/lib/navigation/links';
import { AddEntry } from './AddEntry';
import { Filters } from './Filters';
import { MyCourseCards } from './MyCourseCards';
import { RecentSearches } from './RecentSearches';
import { Section } from './Section';

const BEST_SHOWN = 5;

const rowOf = (professor) => (
  <ProfessorRow professor={professor} hideUniversity />
);

/** Who teaches my courses, the best rated, then everyone at the university. */
export function BrowseProfessors() {
  const { t } = useTranslation();
  const university = useBrowsedUniversity();
  const universityId = university.id;
  const myCourses = useMyCourses();
  const ranking = useRankings('professor', { universityId });
  const professors = useProfessorsAt(universityId);
  const isEmpty = professors.data?.items.length === 0;
  const hasProfessors = professors.data?.items.length > 0;

  return (
    <PagedList
      query={professors}
      onRefresh={() =>
        Promise.all(
          [myCourses, ranking, professors].map((query) => query.refetch())
        )
      }
      keyboardDismissMode="on-drag"
      header={
        <>
          <Filters />
          <RecentSearches />
          {university.isMine && !isEmpty && (
            <MyCourseCards
              courses={myCourses.data?.items}
              isLoading={myCourses.isLoading}
            />
          )}
          <BestRated university={university} professors={ranking.data?.items} />
          {hasProfessors && (
            <Section
              title={t('explore.allProfessors')}
              note={university.name}
              action={{
                label: t('explore.byDepartment'),
                href: `/universities/${universityId}/professors`,
              }}
            />
          )}
        </>
      }
      renderItem={rowOf}
      empty={{
        icon: 'school',
        title: t('explore.noProfessors'),
        message: t('explore.noProfessorsHint', { university: university.name }),
        children: <AddEntry type="professor" />,
      }}
      footer={hasProfessors && <AddEntry type="professor" asRow />}
    />
  );
}

function BestRated({ university, professors }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  if (!professors?.length) return null;
  const href = withParams('/rankings', {
    type: 'professor',
    universityId: university.id,
  });

  return (
    <Section
      title={t('explore.bestRated')}
      note={detailLine(university.name, t('explore.bestRatedNote'))}
      action={{ label: t('common.seeAll'), href }}
    >
      {professors.slice(0, BEST_SHOWN).map((professor) => (
        <ProfessorRow key={professor.id} professor={professor} hideUniversity />
      ))}
    </Section>
  );
}
