import { Button, Column, Text } from '@/components/ui';
import { LAPSES } from '@/domain/tutoring';
import { useActOnBooking } from '@/hooks/tutoring/useBookings';
import { useTranslation } from '@/hooks/useTranslation';
import { confirm } from '@/lib/feedback/confirm';

export function BookingActions({ booking }) {
  const { t } = useTranslation();
  const act = useActOnBooking();
  const { id, role, other, state, conversationId, canAnswer, canCancel } =
    booking;
  const isOpen = state in LAPSES;
  const canRebook = !isOpen && role === 'student';

  const button = (action, onPress = () => act.mutate({ id, action })) => ({
    label: t(`tutoring.${action}.action`),
    loading: act.isPending && act.variables.action === action,
    disabled: act.isPending,
    needsNetwork: true,
    onPress,
  });

  const afterAsking = (action) =>
    button(action, async () => {
      const isSure = await confirm({
        title: t(`tutoring.${action}.question`),
        message: t('tutoring.slotReopens'),
        confirmLabel: t(`tutoring.${action}.action`),
        cancelLabel: t('common.back'),
        destructive: true,
      });
      if (isSure) act.mutate({ id, action });
    });

  return (
    <Column>
      {canAnswer && <Button {...button('accept')} />}
      {canAnswer && <Button variant="danger" {...afterAsking('decline')} />}
      {conversationId && (
        <Button
          variant={isOpen ? 'filled' : 'tonal'}
          icon="chat-bubble-outline"
          label={t('tutoring.openChat')}
          href={`/conversations/${conversationId}`}
        />
      )}
      {canCancel && <Button variant="danger" {...afterAsking('cancel')} />}
      {isOpen && !canCancel && !canAnswer && (
        <Text variant="detail" color="muted" center>
          {t('errors.too_late_to_cancel')}
        </Text>
      )}
      {canRebook && other && (
        <Button
          variant="tonal"
          icon="event"
          label={t('tutoring.bookings.again')}
          href={`/tutors/${other.id}`}
        />
      )}
      {canRebook && (
        <Button
          variant="plain"
          label={t('tutoring.bookings.find')}
          href="/tutors"
        />
      )}
    </Column>
  );
}
