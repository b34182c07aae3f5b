import { Field, FormError, Sheet, SubmitButton } from '@/components/ui';
import { reportSchema, MAX_REASON_LENGTH } from '@/domain/reports';
import { useReportAnswer } from '@/hooks/assistant/useAnswerReports';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';

export function ReportAnswerSheet({ message, onClose }) {
  const { t } = useTranslation();
  const report = useReportAnswer(message.threadId);
  const form = useSchemaForm(reportSchema, {
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await report.mutateAsync({ id: message.id, reason });
      onClose();
      showToast(t('hakeem.report.sent'));
    },
  });

  return (
    <Sheet open onClose={onClose} title={t('hakeem.report.title')}>
      <Field
        form={form}
        name="reason"
        label={t('hakeem.report.reason')}
        hint={t('hakeem.report.privacy')}
        multiline
        max={MAX_REASON_LENGTH}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('hakeem.report.submit')} />
    </Sheet>
  );
}
