import { UniversityRow } from '@/components/catalog/UniversityRow';
import { PagedList } from '@/components/ui';
import { useAllUniversities } from '@/hooks/catalog/usePickerOptions';
import { useTranslation } from '@/hooks/useTranslation';
import { setUniversity } from '@/stores/explore';
import { Filters } from './Filters';
import { Section } from './Section';

/** An emirate has too many professors and courses to browse, so it offers its universities. */
export function ChooseUniversity({ emirate }) {
  const { t } = useTranslation();
  const all = useAllUniversities();

  return (
    <PagedList
      query={all}
      items={
        all.data?.filter((university) => university.emirate === emirate) ?? []
      }
      keyboardDismissMode="on-drag"
      header={
        <>
          <Filters />
          <Section
            title={t('pickers.chooseUniversity')}
            note={t('explore.orSearchIn', {
              emirate: t(`emirates.${emirate}`),
            })}
          />
        </>
      }
      renderItem={(university) => (
        <UniversityRow
          university={university}
          href={undefined}
          onPress={() => setUniversity(university.id)}
        />
      )}
    />
  );
}
