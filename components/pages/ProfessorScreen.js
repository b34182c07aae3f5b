import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { RatingSummary } from '@/components/ratings/RatingSummary';
import { Column, Notice } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { CourseFilter, CoursesTaught } from './ProfessorCourses';
import { EntryHeading } from './EntryHeading';
import { RatedPage } from './RatedPage';

export function ProfessorScreen() {
  const { id, courseId } = useLocalSearchParams();
  return (
    <RatedPage
      type="professor"
      id={id}
      courseId={courseId || undefined}
      Overview={ProfessorOverview}
    />
  );
}

/** `isOutdated` says that `page` is still the one from before the filter changed. */
function ProfessorOverview({ page, isOutdated, scoresOnly }) {
  const { t } = useTranslation();
  const { courseId: wanted = null } = useLocalSearchParams();
  const courseId = isOutdated ? wanted : page.courseId;
  const canFilter =
    courseId !== null ||
    (page.courses.length > 1 &&
      page.courses.some(({ reviewCount }) => reviewCount > 0));

  return (
    <>
      <Column gap={canFilter ? 'sm' : 'lg'}>
        <Column padded gap="md">
          <EntryHeading type="professor" entry={page} />
          {page.locked && (
            <Notice
              icon="lock"
              title={t('pages.locked.title')}
              message={t('pages.locked.message')}
            />
          )}
        </Column>
        {canFilter && (
          <CourseFilter courses={page.courses} courseId={courseId} />
        )}
        <Column
          padded
          aria-busy={isOutdated}
          style={courseId !== page.courseId && styles.outdated}
        >
          <RatingSummary type="professor" rating={page} />
        </Column>
      </Column>
      {!scoresOnly && <CoursesTaught courses={page.courses} />}
    </>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.4 } });
