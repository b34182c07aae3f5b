import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Card,
  Column,
  Divider,
  ListRow,
  ScoreChip,
  Skeleton,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { prefetchProfessor } from '@/hooks/reviews/useTargetPage';
import { useTranslation } from '@/hooks/useTranslation';
import { titleOf } from '@/lib/catalog/names';
import { pageHref, withParams } from '@/lib/navigation/links';

const PROFESSORS_SHOWN = 3;
const USUAL_WIDTH = 300;

/** A course and its best professors, each with their score for that course. */
export function MyCourseCard({ course, universityId, isLoading }) {
  const { id, code, professors } = course;
  const { width, fontScale } = useWindowDimensions();
  // The edge of the next card shows that the shelf scrolls.
  const widest = width - 2.5 * SPACE.lg;

  return (
    <Card flush style={{ width: Math.min(USUAL_WIDTH * fontScale, widest) }}>
      <ListRow
        title={code}
        subtitle={titleOf(course)}
        lines={1}
        href={pageHref('course', id)}
      />
      {(professors || isLoading) && <Divider inset />}
      {professors && (
        <BestProfessors
          professors={professors}
          courseId={id}
          universityId={universityId}
        />
      )}
      {isLoading && (
        <Column padded gap="lg" style={styles.loading}>
          <Skeleton height={28} />
          <Skeleton height={28} />
        </Column>
      )}
    </Card>
  );
}

function BestProfessors({ professors, courseId, universityId }) {
  const { t } = useTranslation();

  return (
    <Column gap="none" style={styles.professors}>
      {professors.slice(0, PROFESSORS_SHOWN).map(({ id, name, overall }) => (
        <ListRow
          key={id}
          title={name}
          lines={1}
          trailing={<ScoreChip value={overall} />}
          href={pageHref('professor', id, { courseId })}
          onPressIn={() => prefetchProfessor(id, { courseId })}
          style={styles.professor}
        />
      ))}
      {professors.length === 0 && (
        <ListRow
          icon="add"
          title={t('explore.addTeacher')}
          href={withParams('/professors/new', { universityId, courseId })}
          style={styles.professor}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  professors: { paddingVertical: SPACE.sm },
  professor: { minHeight: 44, paddingVertical: SPACE.xs },
  loading: { paddingVertical: SPACE.lg },
});
