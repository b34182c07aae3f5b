import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RatingSummary } from '@/components/ratings/RatingSummary';
import { Column, Notice } from '@/components/ui';
import { CourseFilter, CoursesTaught } from './ProfessorCourses';
import { EntryHeading } from './EntryHeading';
import { RatedPage } from './RatedPage';

export function ProfessorScreen() {
  const { id, courseId } = useLocalSearchParams();
  return (
    <RatedPage
      key={id}
      type="professor"
      id={id}
      courseId={courseId || undefined}
      Overview={ProfessorOverview}
    />
  );
}

function ProfessorOverview({ page }) {
  const { t } = useTranslation();

  return (
    <>
      <Column gap="sm">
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
        <CourseFilter courses={page.courses} courseId={page.courseId} />
        <Column padded>
          <RatingSummary type="professor" rating={page} />
        </Column>
      </Column>
      <CoursesTaught courses={page.courses} />
    </>
  );
}
