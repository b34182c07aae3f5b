import { Field, FormScreen } from '@/components/ui';
import { newUniversitySchema } from '@/domain/catalog';
import { useEntryForm } from '@/hooks/catalog/useEntryForm';
import { useTranslation } from '@/hooks/useTranslation';
import { EmirateSelect } from '../EmirateSelect';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

const toFormValues = (university = {}) => ({
  id: university.id ?? '',
  name: university.name ?? '',
  nameAr: university.nameAr ?? '',
  aliases: university.aliases?.join('\n') ?? '',
  emirate: university.emirate ?? '',
  city: university.city ?? '',
  websiteDomain: university.websiteDomain ?? '',
  emailDomains: university.emailDomains?.join('\n') ?? '',
  logoUrl: university.logoUrl ?? '',
});

export function UniversityEditor({ record }) {
  const { t } = useTranslation();
  const form = useEntryForm('university', record, {
    schema: newUniversitySchema,
    defaultValues: toFormValues(record),
  });
  const required = (name) => ({
    form,
    name,
    label: t(`catalog.university.${name}`),
  });
  const optional = (name) => ({
    form,
    name,
    label: t('common.optional', { label: required(name).label }),
  });
  const list = { multiline: true, hint: t('catalog.university.onePerLine') };

  return (
    <FormScreen form={form} submitLabel={t('common.save')} guardChanges>
      <Field {...required('name')} autoCapitalize="words" />
      <Field {...optional('nameAr')} />
      {!record && (
        <Field
          {...required('id')}
          {...AS_TYPED}
          hint={t('catalog.university.idHint')}
        />
      )}
      <Field {...required('emirate')} as={EmirateSelect} />
      <Field {...required('city')} autoCapitalize="words" />
      <Field {...optional('aliases')} {...list} />
      <Field
        {...optional('websiteDomain')}
        {...AS_TYPED}
        inputMode="url"
        placeholder="example.ac.ae"
      />
      <Field {...optional('emailDomains')} {...AS_TYPED} {...list} />
      <Field
        {...optional('logoUrl')}
        {...AS_TYPED}
        inputMode="url"
        placeholder="https://example.ac.ae/logo.png"
      />
    </FormScreen>
  );
}
