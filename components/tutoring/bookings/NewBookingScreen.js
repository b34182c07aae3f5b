import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  EmptyState,
  Field,
  FormScreen,
  Notice,
  QueryState,
  ScreenHeader,
  SkeletonForm,
} from '@/components/ui';
import {
  bookingSchema,
  isInTimeToCancel,
  MAX_NOTE_LENGTH,
} from '@/domain/tutoring';
import { useTargetPage } from '@/hooks/reviews/useTargetPage';
import { useRequestBooking } from '@/hooks/tutoring/useBookings';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { serverNow } from '@/lib/api/clock';
import { goBack } from '@/lib/navigation/goBack';
import { LessonCard } from './LessonCard';

const SLOT_IS_GONE = ['slot_taken', 'slot_passed'];

function BookingForm({ tutor, slotId }) {
  const { t } = useTranslation();
  const request = useRequestBooking();
  // Kept, so that the note stays on screen if someone else takes the slot.
  const [slot] = useState(() => tutor.slots.find(({ id }) => id === slotId));
  const form = useSchemaForm(bookingSchema, {
    defaultValues: { slotId, note: '' },
    async onSubmit(values) {
      const { id } = await request.mutateAsync(values);
      router.replace(`/bookings/${id}`);
    },
  });

  const anotherTime = {
    label: t('tutoring.request.other'),
    onPress: () => goBack(`/tutors/${tutor.id}`),
  };

  if (!slot) {
    return (
      <EmptyState
        icon="event-busy"
        title={t('tutoring.request.gone')}
        action={anotherTime}
      />
    );
  }
  const isCancellable = isInTimeToCancel(
    { start: Date.parse(slot.start) },
    serverNow()
  );

  return (
    <FormScreen
      form={form}
      submitLabel={t('tutoring.request.send')}
      guardChanges
      footer={
        SLOT_IS_GONE.includes(request.error?.code) && (
          <Button compact variant="plain" {...anotherTime} />
        )
      }
    >
      <LessonCard
        person={tutor}
        role="tutor"
        lesson={{ ...slot, hourlyRateAed: tutor.hourlyRateAed }}
      />
      <Field
        form={form}
        name="note"
        label={t('common.optional', { label: t('tutoring.request.note') })}
        placeholder={t('tutoring.request.noteHint')}
        multiline
        max={MAX_NOTE_LENGTH}
      />
      <Notice
        tone={isCancellable ? 'neutral' : 'warning'}
        message={t(
          isCancellable ? 'tutoring.request.terms' : 'tutoring.request.final'
        )}
      />
    </FormScreen>
  );
}

export function NewBookingScreen() {
  const { t } = useTranslation();
  const { tutorId, slotId } = useLocalSearchParams();
  const page = useTargetPage('tutor', tutorId);

  return (
    <>
      <ScreenHeader title={t('tutoring.request.title')} />
      <QueryState query={page} skeleton={<SkeletonForm />}>
        {(tutor) => <BookingForm tutor={tutor} slotId={slotId} />}
      </QueryState>
    </>
  );
}
