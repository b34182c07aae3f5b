import { useTranslation } from 'react-i18next';
import { Field, FormScreen } from '@/components/ui';
import { courseEditSchema, newCourseSchema } from '@/domain/catalog';
import { useEntryForm } from '@/hooks/catalog/useEntryForm';
import { UniversityPicker } from '../UniversityPicker';
import { MergeRow } from './MergeRow';
import { RecordFacts } from './RecordFacts';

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
    <FormScreen form={form} submitLabel={t('common.save')} guardChanges>
      {!record && (
        <Field form={form} name="universityId" as={UniversityPicker} />
      )}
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
      {record && (
        <RecordFacts type="course" record={record}>
          <MergeRow type="course" record={record} />
        </RecordFacts>
      )}
    </FormScreen>
  );
}
