import { Field } from '@/components/ui';
import { courseEditSchema, newCourseSchema } from '@/domain/catalog';
import { useEntryForm } from '@/hooks/catalog/useEntryForm';
import { useTranslation } from '@/hooks/useTranslation';
import { EntryForm } from './EntryForm';

export function CourseEditor({ record }) {
  const { t } = useTranslation();
  const form = useEntryForm('course', record, {
    schema: record ? courseEditSchema : newCourseSchema,
    defaultValues: {
      code: record?.code ?? '',
      title: record?.title ?? '',
      universityId: '',
    },
  });

  return (
    <EntryForm type="course" record={record} form={form}>
      <Field
        form={form}
        name="code"
        label={t('pickers.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field
        form={form}
        name="title"
        label={t('pickers.title')}
        autoCapitalize="words"
      />
    </EntryForm>
  );
}
