import { StyleSheet } from 'react-native';
import { Column, Notice, Shelf } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useMe } from '@/hooks/accounts/useMe';
import { useTranslation } from '@/hooks/useTranslation';
import { MyCourseCard } from './MyCourseCard';
import { Section } from './Section';

/** A card for each of my courses. Until `courses` load, the cards have no professors. */
export function MyCourseCards({ courses, isLoading }) {
  const { t } = useTranslation();
  const me = useMe();

  if (me.courses.length === 0) {
    return (
      <Column padded style={styles.invitation}>
        <Notice
          tone="brand"
          icon="menu-book"
          message={t('explore.chooseCoursesHint')}
          action={{ label: t('explore.chooseCourses'), href: '/me/edit' }}
        />
      </Column>
    );
  }
  return (
    <Section
      title={t('explore.myCourses')}
      action={{ label: t('common.edit'), href: '/me/edit' }}
    >
      <Shelf>
        {(courses ?? me.courses).map((course) => (
          <MyCourseCard
            key={course.id}
            course={course}
            universityId={me.universityId}
            isLoading={isLoading}
          />
        ))}
      </Shelf>
    </Section>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingVertical: SPACE.sm },
});
