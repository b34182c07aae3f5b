import { useTranslation } from 'react-i18next';
import {
  Field,
  FormError,
  RadioGroup,
  Sheet,
  SubmitButton,
  Text,
} from '@/components/ui';
import { MAX_REPORT_DETAILS, reportFormSchema } from '@/domain/reportForm';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/feedback/toast';

function ReasonForm({ explanation, topics, send, onSent }) {
  const { t } = useTranslation();
  const form = useSchemaForm(reportFormSchema, {
    defaultValues: { topic: null, details: '' },
    async onSubmit({ topic, details }) {
      await send([topic, details].filter(Boolean).join(': '));
      onSent();
      showToast(t('reportForm.done'));
    },
  });

  return (
    <>
      <Text variant="detail" color="muted">
        {explanation}
      </Text>
      <Field
        form={form}
        name="topic"
        as={RadioGroup}
        label={t('reportForm.topic')}
        options={topics.map((label) => ({ value: label, label }))}
      />
      <Field
        form={form}
        name="details"
        label={t('common.optional', { label: t('reportForm.details') })}
        max={MAX_REPORT_DETAILS}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('reportForm.send')} />
    </>
  );
}

/** Asks why something is reported. `topics` are labels; `send(reason)` may reject. */
export function ReasonSheet({ open, onClose, title, ...form }) {
  return (
    <Sheet open={open} onClose={onClose} title={title}>
      <ReasonForm {...form} onSent={onClose} />
    </Sheet>
  );
}
