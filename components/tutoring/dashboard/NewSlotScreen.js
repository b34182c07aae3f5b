import { Redirect } from 'expo-router';
import { useState } from 'react';
import {
  Choice,
  Field,
  FormScreen,
  ScreenHeader,
  Select,
} from '@/components/ui';
import { toIso } from '@/domain/time';
import { DURATIONS, slotSchema } from '@/domain/tutoring';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useAddSlot, useOwnTutoring } from '@/hooks/tutoring/useTutors';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { serverNow } from '@/lib/api/clock';
import { goBack } from '@/lib/navigation/goBack';
import { plannableDays, startTimesOn } from '@/lib/tutoring/slotTimes';

export function NewSlotScreen() {
  const { t } = useTranslation();
  const lesson = useLessonFormat();
  const add = useAddSlot();
  const own = useOwnTutoring().data;
  const [now] = useState(serverNow);
  const days = plannableDays(now);
  const [day, setDay] = useState(days[0]);
  const form = useSchemaForm(slotSchema, {
    defaultValues: { start: null, durationMin: 60 },
    async onSubmit(slot) {
      await add.mutateAsync(slot);
      goBack('/me/tutoring');
    },
  });

  /** Keeps the chosen time of day, if the new day still has it. */
  function moveTo(newDay) {
    const moved = Date.parse(form.getValues('start')) + newDay - day;
    form.setValue('start', moved > now ? toIso(moved) : null);
    setDay(newDay);
  }

  if (own && !own.profile?.verified) return <Redirect href="/me/tutoring" />;
  return (
    <FormScreen form={form} submitLabel={t('tutoring.slots.add')}>
      <ScreenHeader title={t('tutoring.slots.new')} />
      <Select
        label={t('tutoring.slots.day')}
        options={days.map((value) => ({ value, label: lesson.day(value) }))}
        value={day}
        onChange={moveTo}
      />
      <Field
        form={form}
        name="start"
        as={Select}
        label={t('tutoring.slots.start')}
        options={startTimesOn(day, now).map((time) => ({
          value: toIso(time),
          label: lesson.time(time),
        }))}
      />
      <Field
        form={form}
        name="durationMin"
        as={Choice}
        label={t('tutoring.slots.length')}
        options={DURATIONS.map((value) => ({
          value,
          label: lesson.length({ durationMin: value }),
        }))}
      />
    </FormScreen>
  );
}
