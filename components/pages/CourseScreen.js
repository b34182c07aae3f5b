import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { CourseClassmates } from '@/components/connections/CourseClassmates';
import { CourseRecordings } from '@/components/recordings/CourseRecordings';
import {
  Button,
  Column,
  EmptyState,
  QueryState,
  ScrollScreen,
  SectionTitle,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { MAX_COMPARED } from '@/domain/comparison';
import { useScrolledPast } from '@/hooks/reviews/useScrolledPast';
import { useCoursePage } from '@/hooks/reviews/useTargetPage';
import { useTranslation } from '@/hooks/useTranslation';
import { compareHref, withParams } from '@/lib/navigation/links';
import { CourseProfessors } from './CourseProfessors';
import { EntryHeading } from './EntryHeading';
import { PageHeader } from './PageHeader';

export function CourseScreen() {
  const { id } = useLocalSearchParams();
  const query = useCoursePage(id);
  const [isScrolled, onScroll] = useScrolledPast();

  return (
    <>
      <PageHeader type="course" entry={query.data} isScrolled={isScrolled} />
      <QueryState query={query}>
        {(course) => (
          <ScrollScreen
            onRefresh={query.refetch}
            onScroll={onScroll}
            scrollEventThrottle={100}
          >
            <EntryHeading type="course" entry={course} />
            <WhoToTake course={course} />
            <CourseRecordings courseId={course.id} />
            <CourseClassmates courseId={course.id} />
          </ScrollScreen>
        )}
      </QueryState>
    </>
  );
}

function WhoToTake({ course }) {
  const { t } = useTranslation();
  const { id, universityId, professors } = course;
  const add = {
    label: t('pages.course.add'),
    icon: 'add',
    needsNetwork: true,
    href: withParams('/professors/new', { universityId, courseId: id }),
  };
  if (professors.length === 0) {
    return (
      <EmptyState
        icon="person-search"
        title={t('pages.course.nobody')}
        message={t('pages.course.nobodyMessage')}
        action={add}
      />
    );
  }
  const best = professors
    .slice(0, MAX_COMPARED)
    .map((professor) => professor.id);

  return (
    <Column gap="md">
      <Column gap="none">
        <SectionTitle
          title={t('pages.course.who')}
          action={
            best.length > 1 && {
              label: t('compare.title'),
              icon: 'compare-arrows',
              href: compareHref('professor', best, id),
            }
          }
        />
        <Text variant="detail" color="muted">
          {t('pages.course.order')}
        </Text>
      </Column>
      <CourseProfessors courseId={id} professors={professors} />
      <Button variant="plain" compact style={styles.add} {...add} />
    </Column>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'center', marginVertical: -SPACE.xs },
});
