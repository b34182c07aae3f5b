import { UniversityPicker } from '@/components/catalog/UniversityPicker';
import { Column, Field, FormScreen, ScreenHeader, Text } from '@/components/ui';
import { signUpSchema } from '@/domain/accounts';
import { useSignUp } from '@/hooks/accounts/useAuth';
import { useLanguage } from '@/hooks/useLocale';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { LegalLinks } from './LegalLinks';

export function SignUpScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const signUp = useSignUp();
  const form = useSchemaForm(signUpSchema, {
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      universityId: '',
    },
    onSubmit: (account) => signUp.mutateAsync({ ...account, language }),
  });

  return (
    <FormScreen form={form} submitLabel={t('common.continue')}>
      <ScreenHeader title={t('auth.signUp')} />
      <Field
        form={form}
        name="displayName"
        next="email"
        label={t('profile.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Field
        form={form}
        name="email"
        next="password"
        kind="email"
        label={t('auth.email')}
      />
      <Field
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
      <Field form={form} name="universityId" as={UniversityPicker} />
      <Column gap="none">
        <Text variant="detail" color="muted">
          {t('auth.acceptance')}
        </Text>
        <LegalLinks pages={['terms', 'privacy', 'guidelines']} />
      </Column>
    </FormScreen>
  );
}
