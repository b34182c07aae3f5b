import { router } from 'expo-router';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { editHref } from '@/lib/catalog/links';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { useSaveRecord } from './useCatalogAdmin';

/** The form that saves `record` or, without one, adds an entry and then opens it. */
export function useEntryForm(type, record, { schema, defaultValues }) {
  const { t } = useTranslation();
  const save = useSaveRecord(type, record?.id);

  return useSchemaForm(schema, {
    defaultValues,
    async onSubmit(values) {
      const { id, existing } = await save.mutateAsync(values);
      showToast(t(existing ? 'catalog.edit.alreadyThere' : 'common.saved'));
      if (record) goBack('/admin/catalog');
      else router.replace(editHref(type, id));
    },
  });
}
