import { useState } from 'react';
import {
  EmptyState,
  Field,
  FormScreen,
  Notice,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { codeSchema, emailSchema } from '@/domain/accounts';
import { useMe } from '@/hooks/accounts/useMe';
import { useMeta } from '@/hooks/accounts/useMeta';
import {
  useConfirmVerification,
  useRequestVerificationCode,
} from '@/hooks/accounts/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { goBack } from '@/lib/navigation/goBack';

export function VerifyStudentScreen() {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('verify.badge')} />
      <CurrentStep />
    </>
  );
}

function CurrentStep() {
  const { t } = useTranslation();
  const { verified, university } = useMe();
  const { mail } = useMeta();
  const [{ email, isSent }, setRequest] = useState({ email: '' });
  const done = { label: t('common.done'), onPress: () => goBack('/profile') };

  if (verified) {
    return (
      <EmptyState
        icon="verified"
        title={t('verify.done')}
        message={t('verify.doneHint')}
        action={done}
      />
    );
  }
  if (mail === false || university.emailDomains.length === 0) {
    return (
      <EmptyState
        icon="mail-outline"
        title={t('verify.unavailable')}
        message={t(mail === false ? 'verify.noMail' : 'verify.noDomains')}
        action={done}
      />
    );
  }
  if (!isSent) return <AddressForm typed={email} onSent={setRequest} />;
  return <CodeForm email={email} onRestart={() => setRequest({ email })} />;
}

function AddressForm({ typed, onSent }) {
  const { t } = useTranslation();
  const domains = useMe().university.emailDomains.join(', ');
  const requestCode = useRequestVerificationCode();
  const form = useSchemaForm(emailSchema, {
    defaultValues: { email: typed },
    async onSubmit({ email }) {
      await requestCode.mutateAsync({ email });
      onSent({ email, isSent: true });
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('code.send')}>
      <Text color="muted">{t('verify.intro')}</Text>
      <Field
        form={form}
        name="email"
        kind="email"
        label={t('verify.email')}
        onSubmitEditing={form.submit}
      />
      <Text variant="detail" color="muted">
        {t('verify.domains', { domains })}
      </Text>
    </FormScreen>
  );
}

function CodeForm({ email, onRestart }) {
  const { t } = useTranslation();
  const verify = useConfirmVerification();
  const form = useSchemaForm(codeSchema, {
    defaultValues: { code: '' },
    onSubmit: verify.mutateAsync,
  });

  return (
    <FormScreen form={form} submitLabel={t('verify.submit')}>
      <Notice
        message={t('verify.sent', { email })}
        action={{ label: t('code.sendAgain'), onPress: onRestart }}
      />
      <Field
        form={form}
        name="code"
        kind="code"
        label={t('code.label')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
