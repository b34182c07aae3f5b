import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  IconButton,
  ListRow,
  PagedList,
  ProgressBar,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { useCoverage } from '@/hooks/catalog/useCatalogAdmin';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useFormat, useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { importHref } from '@/lib/catalog/links';
import { entryPath } from '@/lib/navigation/links';
import { UniversityLogo } from '../UniversityLogo';

function useCounts() {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const format = useFormat();
  const count = (key, value) =>
    t(`catalog.count.${key}`, { count: value, number: format.number(value) });
  return (professors, courses) =>
    detailLine(count('professors', professors), count('courses', courses));
}

export function CoverageScreen() {
  const { t } = useTranslation();
  const localName = useLocalName();
  const counts = useCounts();
  const coverage = useCoverage();

  return (
    <>
      <ScreenHeader title={t('catalog.coverage.title')} />
      <PagedList
        query={coverage}
        header={coverage.data && <Totals {...coverage.data.totals} />}
        renderItem={(university) => {
          const { id, professorCount, courseCount } = university;
          const name = localName(university.name, university.nameAr);
          return (
            <ListRow
              leading={<UniversityLogo university={university} />}
              title={name}
              subtitle={counts(professorCount, courseCount)}
              href={`${entryPath('university', id)}/professors`}
              actions={
                <IconButton
                  icon="upload-file"
                  label={t('catalog.coverage.importFor', { name })}
                  href={importHref(id)}
                />
              }
            />
          );
        }}
      />
    </>
  );
}

function Totals({ universities, covered, professors, courses }) {
  const { t } = useTranslation();
  const counts = useCounts();

  return (
    <Card style={styles.totals}>
      <Column gap="sm">
        <Text variant="display">
          {t('catalog.coverage.share', { covered, universities })}
        </Text>
        <Text>{t('catalog.coverage.covered')}</Text>
        <ProgressBar value={covered / universities} />
        <Text variant="detail" color="muted">
          {counts(professors, courses)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { marginHorizontal: GUTTER, marginVertical: SPACE.sm },
});
