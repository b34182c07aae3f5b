import { Field, FormScreen, ScreenHeader, Text } from '@/components/ui';
import { changePasswordSchema } from '@/domain/accounts';
import { useChangePassword } from '@/hooks/accounts/useAuth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const change = useChangePassword();
  const form = useSchemaForm(changePasswordSchema, {
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await change.mutateAsync(passwords);
      showToast(t('settings.passwordChanged'));
      goBack('/profile');
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('common.save')}>
      <ScreenHeader title={t('settings.changePassword')} />
      <Text color="muted">{t('settings.changePasswordIntro')}</Text>
      <Field
        form={form}
        name="currentPassword"
        next="newPassword"
        kind="password"
        label={t('auth.currentPassword')}
      />
      <Field
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
