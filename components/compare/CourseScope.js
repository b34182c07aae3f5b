import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useCoursePage } from '@/hooks/reviews/useTargetPage';
import { useTranslation } from '@/hooks/useTranslation';

/** Says that the numbers are for one course, and widens them to all when pressed. */
export function CourseScope({ courseId }) {
  const { t } = useTranslation();
  const label = t('compare.onlyCourse', {
    code: useCoursePage(courseId).data?.code ?? '…',
  });

  return (
    <Chip
      selected
      label={label}
      aria-label={`${label}. ${t('compare.widen')}`}
      trailingIcon="close"
      onPress={() => router.setParams({ courseId: undefined })}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center', marginVertical: -SPACE.sm },
});
