import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoursePicker } from '@/components/catalog/CoursePicker';
import { Card, Chip, ChipRow, PagedList, Select } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useMe } from '@/hooks/accounts/useMe';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useTutors } from '@/hooks/tutoring/useTutors';
import { TutorSummary } from './TutorSummary';

const PRICE_CAPS = [50, 75, 100, 150, 200, 300, 500];
const NO_FILTERS = { courseId: null, maxRate: null };

const renderTutor = (tutor) => (
  <Card href={`/tutors/${tutor.id}`}>
    <TutorSummary tutor={tutor} />
  </Card>
);

export function TutorsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const lesson = useLessonFormat();
  const [filters, setFilters] = useState(NO_FILTERS);
  const tutors = useTutors(filters);

  const caps = PRICE_CAPS.map((value) => ({
    value,
    label: t('tutoring.list.upTo', { price: lesson.price(value) }),
  }));
  const [reason, action] =
    filters.courseId || filters.maxRate
      ? [
          'noMatch',
          {
            label: t('tutoring.list.clear'),
            onPress: () => setFilters(NO_FILTERS),
          },
        ]
      : ['none', { label: t('tutoring.apply.title'), href: '/me/tutoring' }];

  return (
    <>
      <ChipRow style={styles.filters}>
        <CoursePicker
          chip
          canAdd={false}
          universityId={me.universityId}
          preferred={me.courses}
          clearLabel={t('tutoring.list.anyCourse')}
          value={filters.courseId}
          onChange={(courseId) => setFilters({ ...filters, courseId })}
        />
        <Select
          chip
          label={t('tutoring.list.price')}
          clearLabel={t('tutoring.list.anyPrice')}
          options={caps}
          value={filters.maxRate}
          onChange={(maxRate) => setFilters({ ...filters, maxRate })}
        />
        <Chip
          icon="event"
          label={t('tutoring.bookings.title')}
          href="/me/bookings"
        />
      </ChipRow>
      <PagedList
        cards
        query={tutors}
        renderItem={renderTutor}
        empty={{ icon: 'school', title: t(`tutoring.list.${reason}`), action }}
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: SPACE.xs } });
