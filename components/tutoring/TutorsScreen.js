import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { CoursePicker } from '@/components/catalog/CoursePicker';
import { Card, Chip, ChipRow, PagedList, Select } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useMe } from '@/hooks/accounts/useMe';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useTutors } from '@/hooks/tutoring/useTutors';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { useUrlParam } from '@/hooks/useUrlParam';
import { TutorSummary } from './TutorSummary';

const PRICE_CAPS = ['50', '75', '100', '150', '200', '300', '500'];

const clearFilters = () =>
  router.setParams({ courseId: undefined, maxRate: undefined });

const renderTutor = (tutor) => (
  <Card href={`/tutors/${tutor.id}`}>
    <TutorSummary tutor={tutor} />
  </Card>
);

export function TutorsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const lesson = useLessonFormat();
  const [courseId, chooseCourse] = useUrlParam('courseId');
  const [maxRate, chooseMaxRate] = useUrlChoice('maxRate', [
    null,
    ...PRICE_CAPS,
  ]);
  const tutors = useTutors({ courseId, maxRate });

  const caps = PRICE_CAPS.map((value) => ({
    value,
    label: t('tutoring.list.upTo', { price: lesson.price(Number(value)) }),
  }));
  const empty =
    courseId || maxRate
      ? {
          title: t('tutoring.list.noMatch'),
          action: { label: t('tutoring.list.clear'), onPress: clearFilters },
        }
      : {
          title: t('tutoring.list.none'),
          action: { label: t('tutoring.apply.title'), href: '/me/tutoring' },
        };

  return (
    <>
      <ChipRow style={styles.filters}>
        <CoursePicker
          chip
          canAdd={false}
          universityId={me.universityId}
          preferred={me.courses}
          clearLabel={t('tutoring.list.anyCourse')}
          value={courseId}
          onChange={chooseCourse}
        />
        <Select
          chip
          label={t('tutoring.list.price')}
          clearLabel={t('tutoring.list.anyPrice')}
          options={caps}
          value={maxRate}
          onChange={chooseMaxRate}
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
        empty={{ icon: 'school', ...empty }}
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: SPACE.xs } });
