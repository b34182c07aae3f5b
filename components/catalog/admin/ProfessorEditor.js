import { Field, SwitchRow } from '@/components/ui';
import { newProfessorSchema, professorEditSchema } from '@/domain/catalog';
import { useEntryForm } from '@/hooks/catalog/useEntryForm';
import { useTranslation } from '@/hooks/useTranslation';
import { EntryForm } from './EntryForm';
import { PageStatus } from './PageStatus';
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
    <EntryForm type="professor" record={record} form={form}>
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
    </EntryForm>
  );
}
