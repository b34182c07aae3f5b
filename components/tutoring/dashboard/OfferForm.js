import { CoursePicker } from '@/components/catalog/CoursePicker';
import { Field, FormScreen } from '@/components/ui';
import {
  RATE_AED,
  TUTOR_BIO_LENGTH,
  tutorProfileSchema,
} from '@/domain/tutoring';
import { useMe } from '@/hooks/accounts/useMe';
import { useSaveOffer } from '@/hooks/tutoring/useTutors';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { typedNumber } from '@/lib/typedNumber';

const offerSchema = tutorProfileSchema.extend({
  hourlyRateAed: typedNumber(tutorProfileSchema.shape.hourlyRateAed),
});

/** A tutor's subjects, rate and bio: the application, and later their profile. */
export function OfferForm({ profile, submitLabel, onSaved, children }) {
  const { t } = useTranslation();
  const me = useMe();
  const save = useSaveOffer();
  const subjects = profile?.subjects ?? [];
  const form = useSchemaForm(offerSchema, {
    defaultValues: {
      subjects: subjects.map(({ id }) => id),
      hourlyRateAed: String(profile?.hourlyRateAed ?? ''),
      bio: profile?.bio ?? '',
    },
    async onSubmit(offer) {
      await save.mutateAsync(offer);
      onSaved?.();
    },
  });

  return (
    <FormScreen form={form} submitLabel={submitLabel} guardChanges>
      {children}
      <Field
        form={form}
        name="subjects"
        as={CoursePicker}
        multiple
        label={t('tutoring.subjects')}
        universityId={me.universityId}
        preferred={[...subjects, ...me.courses]}
      />
      <Field
        form={form}
        name="hourlyRateAed"
        kind="number"
        label={t('tutoring.offer.rate')}
        hint={t('tutoring.offer.rateHint', RATE_AED)}
      />
      <Field
        form={form}
        name="bio"
        label={t('tutoring.offer.bio')}
        hint={t('tutoring.offer.bioHint')}
        multiline
        max={TUTOR_BIO_LENGTH.max}
      />
    </FormScreen>
  );
}
