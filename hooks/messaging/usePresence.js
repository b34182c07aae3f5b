import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOnline } from '@/domain/messaging';
import { SECOND } from '@/domain/time';
import { useFormat } from '@/hooks/useLocale';
import { serverNow } from '@/lib/api/clock';
import { useChatState } from '@/stores/chat';

const TICK = 5 * SECOND;

/** `{ online, label }`, from the later of `lastSeenAt` and what the socket brought. */
export function usePresence(userId, lastSeenAt) {
  const { t } = useTranslation();
  const format = useFormat();
  const live = useChatState(({ presence }) => presence[userId]);
  const seenAt = Math.max(Date.parse(lastSeenAt) || 0, Date.parse(live) || 0);
  const [now, setNow] = useState(serverNow);
  const online = isOnline(seenAt, now);

  useEffect(() => {
    if (!online) return;
    const ticking = setInterval(() => setNow(serverNow()), TICK);
    return () => clearInterval(ticking);
  }, [online]);

  if (!seenAt) return { online: false, label: null };
  const label = online
    ? t('chat.online')
    : t('chat.lastSeen', {
        when: format.dayTime(seenAt, serverNow(), { midSentence: true }),
      });
  return { online, label };
}
