import {
  Avatar,
  Badge,
  Button,
  Footer,
  IconButton,
  ListChoice,
  ListRow,
  PagedList,
} from '@/components/ui';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useAddSlot, useRemoveSlot } from '@/hooks/tutoring/useTutors';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { showToast } from '@/lib/feedback/toast';
import { BookingList } from '../bookings/BookingList';

const LISTS = ['upcoming', 'slots', 'past'];

function SlotRow({ slot }) {
  const { t } = useTranslation();
  const lesson = useLessonFormat();
  const remove = useRemoveSlot();
  const add = useAddSlot();
  const row = { title: lesson.day(slot.start), subtitle: lesson.span(slot) };

  function offerUndo() {
    const { start, durationMin } = slot;
    showToast(t('tutoring.slots.removed'), {
      action: {
        label: t('common.undo'),
        onPress: () => add.mutate({ start, durationMin }),
      },
    });
  }

  if (slot.booked) {
    return (
      <ListRow
        {...row}
        trailing={<Badge tone="brand" label={t('tutoring.slots.booked')} />}
      />
    );
  }

  return (
    <ListRow
      {...row}
      actions={
        <IconButton
          icon="delete"
          color="muted"
          label={t('tutoring.slots.remove', {
            when: `${row.title} ${lesson.time(slot.start)}`,
          })}
          needsNetwork
          onPress={() => remove.mutate(slot.id, { onSuccess: offerUndo })}
        />
      }
    />
  );
}

/** A verified tutor's lessons and slots. `own` is the query of both profile and slots. */
export function Dashboard({ own }) {
  const { t } = useTranslation();
  const lesson = useLessonFormat();
  const [list, setList] = useUrlChoice('show', LISTS);
  const { profile, slots } = own.data;
  const options = LISTS.map((value) => ({
    value,
    label: t(`tutoring.lists.${value}`),
  }));

  return (
    <>
      <ListRow
        title={lesson.rate(profile.hourlyRateAed)}
        subtitle={profile.subjects.map(({ code }) => code).join(' · ')}
        leading={<Avatar icon="school" />}
        lines={1}
        href={`/tutors/${profile.id}`}
        actions={
          <Button
            compact
            variant="tonal"
            label={t('common.edit')}
            href="/me/tutoring/edit"
          />
        }
      />
      <ListChoice
        label={t('tutoring.dashboard')}
        options={options}
        value={list}
        onChange={setList}
      />
      {list === 'slots' ? (
        <PagedList
          query={own}
          items={slots}
          renderItem={(slot) => <SlotRow slot={slot} />}
          empty={{
            icon: 'event',
            title: t('tutoring.slots.none'),
            message: t('tutoring.slots.noneHint'),
          }}
        />
      ) : (
        <BookingList role="tutor" when={list} />
      )}
      <Footer>
        <Button
          icon="add"
          label={t('tutoring.slots.new')}
          needsNetwork
          href="/me/tutoring/slot"
          onPress={() => setList('slots')}
        />
      </Footer>
    </>
  );
}
