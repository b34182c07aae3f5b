import { Field, FormScreen } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { UniversityPicker } from '../UniversityPicker';
import { RecordFacts } from './RecordFacts';

/** Around the fields of a professor or course: a new one's university, or a stored one's facts. */
export function EntryForm({ type, record, form, children }) {
  const { t } = useTranslation();

  return (
    <FormScreen form={form} submitLabel={t('common.save')} guardChanges>
      {!record && (
        <Field form={form} name="universityId" as={UniversityPicker} />
      )}
      {children}
      {record && <RecordFacts type={type} record={record} />}
    </FormScreen>
  );
}
