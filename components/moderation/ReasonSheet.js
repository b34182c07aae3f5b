import {
  Field,
  FormError,
  RadioGroup,
  Sheet,
  SubmitButton,
  Text,
} from '@/components/ui';
import { MAX_REPORT_DETAILS, reportFormSchema } from '@/domain/reports';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { REPORT_TOPICS, writeReason } from '@/lib/moderation/reasons';

function ReasonForm({ kind, explanation, send, onSent }) {
  const { t } = useTranslation();
  const form = useSchemaForm(reportFormSchema, {
    defaultValues: { topic: null, details: '' },
    async onSubmit({ topic, details }) {
      await send(writeReason(topic, details));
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
        options={REPORT_TOPICS[kind].map((value) => ({
          value,
          label: t(`reportForm.topics.${kind}.${value}`),
        }))}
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

/** Asks why a `kind` of thing is reported. `send(reason)` may reject. */
export function ReasonSheet({ open, onClose, title, ...form }) {
  return (
    <Sheet open={open} onClose={onClose} title={title}>
      <ReasonForm {...form} onSent={onClose} />
    </Sheet>
  );
}
