import { useFormState } from 'react-hook-form';
import { useTranslation } from '@/hooks/useTranslation';
import { errorMessage } from '@/lib/i18n/errors';
import { Notice } from './Notice';

/** Why the last submit failed, where no single field is to blame. */
export function FormError({ form }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const error = errors.root?.failure?.error;
  if (!error) return null;

  return (
    <Notice
      tone="danger"
      message={errorMessage(error)}
      action={
        error.isTemporary
          ? { label: t('common.retry'), onPress: form.submit }
          : undefined
      }
    />
  );
}
