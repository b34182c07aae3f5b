import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  ChipRow,
  Column,
  Row,
  ScoreChip,
  SectionTitle,
  Shelf,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useChosenFirst } from '@/hooks/useChosenFirst';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlParam } from '@/hooks/useUrlParam';
import { titleOf } from '@/lib/catalog/names';
import { pageHref } from '@/lib/navigation/links';

export function CourseFilter({ courses, courseId }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [, chooseCourse] = useUrlParam('courseId');
  const ordered = useChosenFirst(courses, 'id', courseId);
  const options = [{ id: null, code: t('pages.allCourses') }, ...ordered];

  return (
    <ChipRow role="radiogroup" aria-label={t('pages.filterByCourse')}>
      {options.map(({ id, code }) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={code}
          selected={id === courseId}
          disabled={!isOnline && id !== courseId}
          onPress={() => chooseCourse(id)}
        />
      ))}
    </ChipRow>
  );
}

export function CoursesTaught({ courses }) {
  const { t } = useTranslation();
  if (courses.length === 0) return null;

  return (
    <Column gap="none">
      <SectionTitle padded title={t('pages.coursesTaught')} />
      <Shelf>
        {courses.map(({ id, code, title, overall }) => (
          <Card
            key={id}
            flush
            href={pageHref('course', id)}
            style={styles.card}
          >
            <Row gap="md">
              <Column gap="none" style={styles.names}>
                <Text variant="heading" numberOfLines={1}>
                  {code}
                </Text>
                <Text variant="detail" color="muted" numberOfLines={1}>
                  {titleOf({ code, title })}
                </Text>
              </Column>
              <ScoreChip value={overall} />
            </Row>
          </Card>
        ))}
      </Shelf>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, justifyContent: 'center' },
  names: { maxWidth: 190 },
});
