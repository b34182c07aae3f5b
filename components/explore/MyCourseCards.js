import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, Notice } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { useMe } from '@/hooks/accounts/useMe';
import { MyCourseCard } from './MyCourseCard';
import { Section } from './Section';

/** A card for each of my courses. Until `courses` load, the cards have no professors. */
export function MyCourseCards({ courses }) {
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      >
        {(courses ?? me.courses).map((course) => (
          <MyCourseCard
            key={course.id}
            course={course}
            universityId={me.universityId}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingVertical: SPACE.sm },
  cards: {
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
