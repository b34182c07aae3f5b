import { useLocalSearchParams } from 'expo-router';
import { IconButton, NotFound, PagedList, ScreenHeader } from '@/components/ui';
import {
  useIsUnknownUniversity,
  useProfessors,
} from '@/hooks/catalog/useCatalog';
import { useSearch } from '@/hooks/search/useSearch';
import { useTypedSearch } from '@/hooks/search/useTypedSearch';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlParam } from '@/hooks/useUrlParam';
import { withParams } from '@/lib/navigation/links';
import { ProfessorRow } from '../ProfessorRow';
import { DepartmentChips } from './DepartmentChips';
import { ListSearch } from './ListSearch';

export function ProfessorListScreen() {
  const { t } = useTranslation();
  const { id: universityId } = useLocalSearchParams();
  const [department, setDepartment] = useUrlParam('department');
  const { q, field } = useTypedSearch();
  const professors = useProfessors({ universityId, department });
  const matches = useSearch({ type: 'professor', universityId, q });
  const isUnknown = useIsUnknownUniversity(universityId);
  const add = {
    label: t('catalog.add.professor'),
    needsNetwork: true,
    href: withParams('/professors/new', { universityId, name: q }),
  };

  if (isUnknown) {
    return (
      <>
        <ScreenHeader title={t('catalog.professors')} />
        <NotFound />
      </>
    );
  }

  return (
    <>
      <ScreenHeader
        title={t('catalog.professors')}
        actions={
          <>
            <IconButton
              icon="leaderboard"
              label={t('catalog.lists.bestRated')}
              href={withParams('/rankings', {
                type: 'professor',
                universityId,
                department,
              })}
            />
            <IconButton icon="add" {...add} />
          </>
        }
      />
      <ListSearch
        universityId={universityId}
        label={t('catalog.lists.searchProfessors')}
        {...field}
      />
      {!q && (
        <DepartmentChips
          universityId={universityId}
          value={department}
          onChange={setDepartment}
        />
      )}
      <PagedList
        // Another department starts from the top.
        key={department}
        query={q ? matches : professors}
        empty={{
          icon: q ? 'search-off' : 'school',
          title: t(q ? 'catalog.lists.noMatch' : 'catalog.lists.noProfessors'),
          message: t('catalog.lists.addProfessorHint'),
          action: add,
        }}
        renderItem={(professor) => (
          <ProfessorRow professor={professor} hideUniversity />
        )}
      />
    </>
  );
}
