import { useState } from 'react';
import {
  Button,
  Field,
  FormScreen,
  Notice,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { emailSchema, resetPasswordSchema } from '@/domain/accounts';
import {
  useRequestResetCode,
  useResetPassword,
} from '@/hooks/accounts/useAuth';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { mail, contactEmail } = useMeta();
  const [request, setRequest] = useState({ email: '' });

  function step() {
    if (mail === false) {
      return (
        <NewPasswordForm
          notice={t(
            contactEmail ? 'reset.askOperatorAt' : 'reset.askOperator',
            { email: contactEmail }
          )}
        />
      );
    }
    if (!request.notice)
      return <CodeRequestForm typed={request.email} onDone={setRequest} />;
    return (
      <NewPasswordForm
        email={request.email}
        notice={t(request.notice, { email: request.email })}
        onRestart={() => setRequest({ email: request.email })}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t('reset.title')} />
      {step()}
    </>
  );
}

function CodeRequestForm({ typed, onDone }) {
  const { t } = useTranslation();
  const requestCode = useRequestResetCode();
  const form = useSchemaForm(emailSchema, {
    defaultValues: { email: typed },
    async onSubmit({ email }) {
      await requestCode.mutateAsync({ email });
      onDone({ email, notice: 'reset.sent' });
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('code.send')}
      footer={
        <Button
          variant="plain"
          label={t('code.haveOne')}
          onPress={() =>
            onDone({
              email: form.getValues('email'),
              notice: 'reset.enterCode',
            })
          }
        />
      }
    >
      <Text color="muted">{t('reset.intro')}</Text>
      <Field
        form={form}
        name="email"
        kind="email"
        label={t('auth.email')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

function NewPasswordForm({ email = '', notice, onRestart }) {
  const { t } = useTranslation();
  const reset = useResetPassword();
  const form = useSchemaForm(resetPasswordSchema, {
    defaultValues: { email, code: '', password: '' },
    onSubmit: reset.mutateAsync,
  });

  return (
    <FormScreen form={form} submitLabel={t('reset.submit')}>
      <Notice
        message={notice}
        action={onRestart && { label: t('code.sendAgain'), onPress: onRestart }}
      />
      <Field
        form={form}
        name="email"
        next="code"
        kind="email"
        label={t('auth.email')}
      />
      <Field
        form={form}
        name="code"
        next="password"
        kind="code"
        label={t('code.label')}
      />
      <Field
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
