import { Redirect, useLocalSearchParams } from 'expo-router';
import {
  Column,
  Field,
  FormScreen,
  Notice,
  QueryState,
  ScreenHeader,
  SkeletonForm,
  Text,
} from '@/components/ui';
import { correctionSchema, ENTRY_TYPES, MAX_LENGTH } from '@/domain/catalog';
import { useEntry, useSuggestCorrection } from '@/hooks/catalog/useCatalog';
import { useLocalName } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { entryName } from '@/lib/catalog/names';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { pageHref } from '@/lib/navigation/links';

export function CorrectionScreen() {
  const { type, id } = useLocalSearchParams();
  if (!ENTRY_TYPES.includes(type) || !id) return <Redirect href="/" />;
  return <Correction type={type} id={id} />;
}

function Correction({ type, id }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const entry = useEntry(type, id);
  const suggest = useSuggestCorrection();
  const form = useSchemaForm(correctionSchema, {
    defaultValues: { type, id, text: '' },
    async onSubmit(correction) {
      await suggest.mutateAsync(correction);
      showToast(t('catalog.correction.sent'));
      goBack(pageHref(type, id));
    },
  });

  return (
    <>
      <ScreenHeader title={t('catalog.correction.title')} />
      <QueryState query={entry} skeleton={<SkeletonForm />}>
        {(data) => (
          <FormScreen form={form} submitLabel={t('common.send')} guardChanges>
            <Column gap="xs">
              <Text variant="title">
                {localName(entryName(data), data.nameAr)}
              </Text>
              <Text variant="detail" color="muted">
                {data.department ?? t(`catalog.types.${type}`)}
              </Text>
            </Column>
            <Field
              form={form}
              name="text"
              label={t('catalog.correction.label')}
              placeholder={t(`catalog.correction.example.${type}`)}
              multiline
              max={MAX_LENGTH.correction}
            />
            <Notice
              icon="visibility-off"
              message={t('catalog.correction.anonymous')}
            />
          </FormScreen>
        )}
      </QueryState>
    </>
  );
}
