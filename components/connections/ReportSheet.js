import { useTranslation } from 'react-i18next';
import {
  Field,
  FormError,
  RadioGroup,
  Sheet,
  SubmitButton,
  Text,
} from '@/components/ui';
import {
  MAX_REPORT_DETAILS,
  REPORT_TOPICS,
  reportFormSchema,
} from '@/domain/connections';
import { useReport } from '@/hooks/connections/useReports';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/feedback/toast';

function ReportForm({ kind, userId, messageId, onDone }) {
  const { t } = useTranslation();
  const report = useReport();
  const nameOf = (topic) => t(`people.report.topics.${topic}`);
  const form = useSchemaForm(reportFormSchema, {
    defaultValues: { topic: null, details: '' },
    async onSubmit({ topic, details }) {
      const reason = [nameOf(topic), details].filter(Boolean).join(': ');
      await report.mutateAsync({ userId, messageId, reason });
      onDone();
      showToast(t('people.report.done'));
    },
  });

  return (
    <>
      <Text variant="detail" color="muted">
        {t(`people.report.${kind}.effect`)}
      </Text>
      <Field
        form={form}
        name="topic"
        as={RadioGroup}
        label={t('people.report.topic')}
        options={REPORT_TOPICS.map((value) => ({
          value,
          label: nameOf(value),
        }))}
      />
      <Field
        form={form}
        name="details"
        label={t('common.optional', { label: t('people.report.details') })}
        max={MAX_REPORT_DETAILS}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('people.report.send')} />
    </>
  );
}

/** Reports the message `messageId`, or else the user `userId`. */
export function ReportSheet({ open, onClose, ...target }) {
  const { t } = useTranslation();
  const kind = target.messageId ? 'message' : 'user';

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(`people.report.${kind}.title`)}
    >
      <ReportForm kind={kind} onDone={onClose} {...target} />
    </Sheet>
  );
}
