import {
  Button,
  Column,
  Field,
  FormError,
  SubmitButton,
} from '@/components/ui';
import { newCourseSchema } from '@/domain/catalog';
import { useAddCourse } from '@/hooks/catalog/usePickerOptions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';

/** Starts from what the student `typed`: a code if it has a digit, else a title. */
export function NewCourseForm({ universityId, typed, onAdded, onCancel }) {
  const { t } = useTranslation();
  const addCourse = useAddCourse();
  const form = useSchemaForm(newCourseSchema, {
    defaultValues: {
      universityId,
      code: '',
      title: '',
      [/\p{Nd}/u.test(typed) ? 'code' : 'title']: typed,
    },
    onSubmit: async (course) => onAdded(await addCourse.mutateAsync(course)),
  });

  return (
    <Column padded gap="md">
      <Field
        form={form}
        name="code"
        label={t('pickers.code')}
        placeholder="MTH 103"
        autoCapitalize="characters"
        autoCorrect={false}
        next="title"
      />
      <Field
        form={form}
        name="title"
        label={t('pickers.title')}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('pickers.add')} />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </Column>
  );
}
