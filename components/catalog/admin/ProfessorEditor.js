import { useTranslation } from 'react-i18next';
import { Field, FormScreen, SwitchRow } from '@/components/ui';
import { newProfessorSchema, professorEditSchema } from '@/domain/catalog';
import { useEntryForm } from '@/hooks/catalog/useEntryForm';
import { UniversityPicker } from '../UniversityPicker';
import { MergeRow } from './MergeRow';
import { PageStatus } from './PageStatus';
import { RecordFacts } from './RecordFacts';
import { TaughtCourses } from './TaughtCourses';

export function ProfessorEditor({ record }) {
  const { t } = useTranslation();
  const form = useEntryForm('professor', record, {
    schema: record ? professorEditSchema : newProfessorSchema,
    defaultValues: {
      name: record?.name ?? '',
      department: record?.department ?? '',
      universityId: '',
      namesake: false,
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')} guardChanges>
      {!record && (
        <Field form={form} name="universityId" as={UniversityPicker} />
      )}
      <Field
        form={form}
        name="name"
        label={t('catalog.name')}
        hint={t('catalog.edit.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field
        form={form}
        name="department"
        label={t('common.optional', { label: t('catalog.department') })}
        autoCapitalize="words"
      />
      {record ? (
        <>
          <TaughtCourses professor={record} />
          <PageStatus professor={record} />
          <RecordFacts type="professor" record={record}>
            <MergeRow type="professor" record={record} />
          </RecordFacts>
        </>
      ) : (
        <Field
          form={form}
          name="namesake"
          as={SwitchRow}
          label={t('catalog.edit.namesake')}
          hint={t('catalog.edit.namesakeHint')}
        />
      )}
    </FormScreen>
  );
}
