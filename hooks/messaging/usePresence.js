import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnline } from '@/domain/messaging';
import { SECOND } from '@/domain/time';
import { useFormat } from '@/hooks/useLocale';
import { serverNow } from '@/lib/api/clock';
import { useChatState } from '@/stores/chat';

const TICK = 5 * SECOND;

function watchClock(onTick) {
  const ticking = setInterval(onTick, TICK);
  return () => clearInterval(ticking);
}

/** `{ online, label }`. The label is null when the user's presence may not be shown. */
export function usePresence(userId) {
  const { t } = useTranslation();
  const format = useFormat();
  const seenAt = useChatState(({ presence }) => Date.parse(presence[userId]));
  const online = useSyncExternalStore(watchClock, () =>
    isOnline(seenAt, serverNow())
  );

  if (!seenAt) return { online: false, label: null };
  const label = online
    ? t('chat.online')
    : t('chat.lastSeen', {
        when: format.dayTime(seenAt, serverNow(), { midSentence: true }),
      });
  return { online, label };
}
