import { router } from 'expo-router';
import { UniversityPicker } from '@/components/catalog/UniversityPicker';
import { EmirateSelect } from '@/components/catalog/EmirateSelect';
import { ChipRow, Select } from '@/components/ui';
import { CRITERIA } from '@/domain/ratings';
import { useDepartments } from '@/hooks/catalog/useCatalog';
import { useTranslation } from '@/hooks/useTranslation';
import { setUrlParam } from '@/hooks/useUrlParam';

export function ProfessorFilters({ universityId, department }) {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <UniversityPicker
        chip
        placeholder={t('pickers.allUniversities')}
        clearLabel={t('pickers.allUniversities')}
        value={universityId}
        onChange={(id) =>
          router.setParams({
            universityId: id ?? undefined,
            department: undefined,
          })
        }
      />
      {universityId ? (
        <DepartmentFilter universityId={universityId} department={department} />
      ) : null}
    </ChipRow>
  );
}

function DepartmentFilter({ universityId, department }) {
  const { t } = useTranslation();
  const departments = useDepartments(universityId).data?.items ?? [];
  if (departments.length === 0) return null;

  return (
    <Select
      chip
      label={t('rankings.department')}
      placeholder={t('rankings.allDepartments')}
      clearLabel={t('rankings.allDepartments')}
      options={departments.map(({ name }) => ({
        value: name,
        label: name,
      }))}
      value={department}
      onChange={setUrlParam('department')}
    />
  );
}

export function UniversityFilters({ emirate, criterion }) {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <EmirateSelect
        chip
        placeholder={t('pickers.allEmirates')}
        value={emirate}
        onChange={setUrlParam('emirate')}
      />
      <Select
        chip
        label={t('rankings.criterion')}
        placeholder={t('criteria.overall.label')}
        clearLabel={t('criteria.overall.label')}
        options={CRITERIA.university.map((value) => ({
          value,
          label: t(`criteria.${value}.label`),
        }))}
        value={criterion}
        onChange={setUrlParam('criterion')}
      />
    </ChipRow>
  );
}
