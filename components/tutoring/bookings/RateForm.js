import { Field, FormScreen, StarInput } from '@/components/ui';
import { REVIEW_LENGTH } from '@/domain/reviews';
import { tutorReviewSchema } from '@/domain/tutoring';
import { useActOnBooking } from '@/hooks/tutoring/useBookings';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';

/** The one rating of a completed lesson, under the lesson's `children`. */
export function RateForm({ id, children }) {
  const { t } = useTranslation();
  const act = useActOnBooking();
  const form = useSchemaForm(tutorReviewSchema, {
    defaultValues: { stars: null, text: '' },
    onSubmit: (review) => act.mutateAsync({ id, action: 'review', ...review }),
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('tutoring.review.send')}
      guardChanges
    >
      {children}
      <Field
        form={form}
        name="stars"
        as={StarInput}
        label={t('tutoring.review.stars')}
      />
      <Field
        form={form}
        name="text"
        label={t('common.optional', { label: t('tutoring.review.text') })}
        hint={t('tutoring.review.hint')}
        multiline
        max={REVIEW_LENGTH.max}
      />
    </FormScreen>
  );
}
