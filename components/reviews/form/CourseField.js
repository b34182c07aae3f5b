import { CoursePicker } from '@/components/catalog/CoursePicker';
import { Chip, Column, Row } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useTranslation } from '@/hooks/useTranslation';
import { likelyCourses } from '@/lib/reviews/formValues';

const QUICK_PICKS = 6;

/** Any course of the professor's university, with the likeliest one tap away. */
export function CourseField({ professor, course, error, onPick }) {
  const { t } = useTranslation();
  const { courses } = likelyCourses(professor, useMe());

  return (
    <Column gap="xs">
      <CoursePicker
        label={t('reviewForm.course')}
        placeholder={t('reviewForm.chooseCourse')}
        universityId={professor.universityId}
        preferred={course ? [...courses, course] : courses}
        value={course?.id}
        error={error}
        onChange={(_, chosen) => onPick(chosen)}
      />
      {courses.some(({ id }) => id !== course?.id) && (
        <Row
          wrap
          role="radiogroup"
          aria-label={t('reviewForm.likelyCourses')}
          style={{ rowGap: 0 }}
        >
          {courses.slice(0, QUICK_PICKS).map((option) => (
            <Chip
              key={option.id}
              role="radio"
              label={option.code}
              selected={option.id === course?.id}
              onPress={() => onPick(option)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
