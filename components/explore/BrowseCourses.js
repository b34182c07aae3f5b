import { CourseRow } from '@/components/catalog/CourseRow';
import { PagedList } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useCourseOptions } from '@/hooks/catalog/usePickerOptions';
import { useBrowsedUniversity } from '@/hooks/search/useBrowsing';
import { useTranslation } from '@/hooks/useTranslation';
import { AddEntry } from './AddEntry';
import { Filters } from './Filters';
import { RecentSearches } from './RecentSearches';
import { Section } from './Section';

const rowOf = (course) => <CourseRow course={course} hideUniversity />;

/** My courses, then every course of the university. */
export function BrowseCourses() {
  const { t } = useTranslation();
  const me = useMe();
  const university = useBrowsedUniversity();
  const courses = useCourseOptions({ universityId: university.id, q: '' });
  const hasCourses = courses.data?.items.length > 0;

  return (
    <PagedList
      query={courses}
      keyboardDismissMode="on-drag"
      header={
        <>
          <Filters />
          <RecentSearches />
          {university.isMine && me.courses.length > 0 && (
            <Section
              title={t('explore.myCourses')}
              action={{ label: t('common.edit'), href: '/me/edit' }}
            >
              {me.courses.map((course) => (
                <CourseRow key={course.id} course={course} hideUniversity />
              ))}
            </Section>
          )}
          {hasCourses && (
            <Section title={t('explore.allCourses')} note={university.name} />
          )}
        </>
      }
      renderItem={rowOf}
      empty={{
        icon: 'menu-book',
        title: t('explore.noCourses'),
        message: t('explore.noCoursesHint', { university: university.name }),
        children: <AddEntry type="course" />,
      }}
      footer={hasCourses && <AddEntry type="course" asRow />}
    />
  );
}
