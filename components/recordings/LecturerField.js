import { useWatch } from 'react-hook-form';
import { Field, Select } from '@/components/ui';
import { useCoursePage } from '@/hooks/reviews/useTargetPage';
import { useTranslation } from '@/hooks/useTranslation';

/** Shown once a course with professors is chosen. */
export function LecturerField({ form }) {
  const courseId = useWatch({ control: form.control, name: 'courseId' });
  return courseId ? <CourseLecturers form={form} courseId={courseId} /> : null;
}

function CourseLecturers({ form, courseId }) {
  const { t } = useTranslation();
  const professors = useCoursePage(courseId).data?.professors ?? [];
  if (professors.length === 0) return null;

  return (
    <Field
      form={form}
      name="professorId"
      as={Select}
      label={t('common.optional', { label: t('recordings.form.lecturer') })}
      clearLabel={t('recordings.form.noLecturer')}
      options={professors.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
