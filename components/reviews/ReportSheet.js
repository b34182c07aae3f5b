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
  REPORT_REASONS,
  reportFormSchema,
} from '@/domain/reviewReportForm';
import { useReportReview } from '@/hooks/reviews/useReviewWrites';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/feedback/toast';

/** Open while there is a `review` to report. */
export function ReportSheet({ review, onClose }) {
  const { t } = useTranslation();
  if (!review) return null;

  return (
    <Sheet open title={t('reviews.report.title')} onClose={onClose}>
      <ReportForm id={review.id} onSent={onClose} />
    </Sheet>
  );
}

function ReportForm({ id, onSent }) {
  const { t } = useTranslation();
  const report = useReportReview();
  const nameOf = (choice) => t(`reviews.report.reasons.${choice}`);
  const form = useSchemaForm(reportFormSchema, {
    defaultValues: { choice: null, details: '' },
    async onSubmit({ choice, details }) {
      await report.mutateAsync({
        id,
        reason: [nameOf(choice), details].filter(Boolean).join(': '),
      });
      onSent();
      showToast(t('reviews.report.thanks'));
    },
  });

  return (
    <>
      <Text variant="detail" color="muted">
        {t('reviews.report.explain')}
      </Text>
      <Field
        form={form}
        name="choice"
        as={RadioGroup}
        label={t('reviews.report.why')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: nameOf(value),
        }))}
      />
      <Field
        form={form}
        name="details"
        label={t('common.optional', { label: t('reviews.report.details') })}
        max={MAX_REPORT_DETAILS}
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('reviews.report.send')} />
    </>
  );
}
