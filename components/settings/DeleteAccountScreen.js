import {
  Checkbox,
  Field,
  FormScreen,
  Notice,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { deleteAccountSchema } from '@/domain/accounts';
import { useDeleteAccount } from '@/hooks/accounts/useAuth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const form = useSchemaForm(deleteAccountSchema, {
    defaultValues: { password: '', deleteReviews: false },
    async onSubmit(request) {
      await deleteAccount.mutateAsync(request);
      showToast(t('deletion.done'));
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('deletion.submit')}
      submitVariant="danger"
    >
      <ScreenHeader title={t('deletion.title')} />
      <Text>{t('deletion.effects')}</Text>
      <Notice tone="warning" message={t('deletion.billing')} />
      <Field
        form={form}
        name="deleteReviews"
        as={Checkbox}
        label={t('deletion.reviews')}
        hint={t('deletion.reviewsHint')}
      />
      <Field
        form={form}
        name="password"
        kind="password"
        label={t('auth.password')}
      />
    </FormScreen>
  );
}
