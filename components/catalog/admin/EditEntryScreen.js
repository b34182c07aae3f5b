import { Redirect, useLocalSearchParams } from 'expo-router';
import { QueryState, ScreenHeader, SkeletonForm } from '@/components/ui';
import { ENTRY_TYPES } from '@/domain/catalog';
import { useRecord } from '@/hooks/catalog/useCatalogAdmin';
import { useTranslation } from '@/hooks/useTranslation';
import { CourseEditor } from './CourseEditor';
import { ProfessorEditor } from './ProfessorEditor';
import { UniversityEditor } from './UniversityEditor';

const EDITORS = {
  professor: ProfessorEditor,
  course: CourseEditor,
  university: UniversityEditor,
};

export function EditEntryScreen() {
  const { t } = useTranslation();
  const { type, id } = useLocalSearchParams();
  if (!ENTRY_TYPES.includes(type)) return <Redirect href="/admin/catalog" />;
  const Editor = EDITORS[type];

  return (
    <>
      <ScreenHeader title={t(`catalog.${id ? 'edit' : 'add'}.${type}`)} />
      {id ? <StoredEntry type={type} id={id} /> : <Editor />}
    </>
  );
}

function StoredEntry({ type, id }) {
  const Editor = EDITORS[type];
  // After a merge the record is that of the entry that stayed, and the form starts anew.
  return (
    <QueryState query={useRecord(type, id)} skeleton={<SkeletonForm />}>
      {(record) => <Editor key={record.id} record={record} />}
    </QueryState>
  );
}
