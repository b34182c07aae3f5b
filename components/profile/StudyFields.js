import { useWatch } from 'react-hook-form';
import { CoursePicker } from '@/components/catalog/CoursePicker';
import { UniversityPicker } from '@/components/catalog/UniversityPicker';
import { Choice, Field } from '@/components/ui';
import { STUDY_YEARS } from '@/domain/accounts';
import { useMe } from '@/hooks/accounts/useMe';
import { useTranslation } from '@/hooks/useTranslation';

const YEARS = STUDY_YEARS.map((year) => ({ value: year, label: String(year) }));

export const studyValuesOf = ({ universityId, major, year, courseIds }) => ({
  universityId,
  major: major ?? '',
  year,
  courseIds,
});

/** University, major, year and courses, for onboarding and for editing the profile. */
export function StudyFields({ form }) {
  const { t } = useTranslation();
  const me = useMe();
  const universityId = useWatch({
    control: form.control,
    name: 'universityId',
  });
  const isMine = universityId === me.universityId;

  // Courses belong to a university, so they cannot move with the student.
  function followUniversity(id) {
    if (id !== universityId)
      form.setValue('courseIds', id === me.universityId ? me.courseIds : []);
  }

  return (
    <>
      <Field
        form={form}
        name="universityId"
        as={UniversityPicker}
        onChange={followUniversity}
      />
      <Field
        form={form}
        name="major"
        label={t('profile.major')}
        autoCapitalize="words"
      />
      <Field
        form={form}
        name="year"
        as={Choice}
        label={t('profile.year')}
        options={YEARS}
      />
      <Field
        form={form}
        name="courseIds"
        as={CoursePicker}
        multiple
        label={t('profile.courses')}
        universityId={universityId}
        preferred={isMine ? me.courses : []}
      />
    </>
  );
}
