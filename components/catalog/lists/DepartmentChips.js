import { Chip, ChipRow } from '@/components/ui';
import { useDepartments } from '@/hooks/catalog/useCatalog';
import { useChosenFirst } from '@/hooks/useChosenFirst';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';

export function DepartmentChips({ universityId, value, onChange }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const format = useFormat();
  const { data } = useDepartments(universityId);
  const departments = useChosenFirst(data?.items ?? [], 'name', value);
  if (departments.length === 0) return null;

  return (
    <ChipRow role="radiogroup" aria-label={t('catalog.department')}>
      <Chip
        role="radio"
        label={t('catalog.lists.all')}
        selected={!value}
        onPress={() => onChange(undefined)}
      />
      {departments.map(({ name, professorCount }) => (
        <Chip
          key={name}
          role="radio"
          label={detailLine(name, format.number(professorCount))}
          selected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}
