import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { NEVER_FETCHED } from '@/lib/messaging/threads';
import { buildTimeline } from '@/lib/messaging/timeline';
import { useChatState, useOutbox } from '@/stores/chat';
import { useSession } from '@/stores/session';
import { useChat } from './useChat';
import { useChatFetch } from './useChatFetch';

/** What was unread on arrival. It stays, though all is marked as read at once. */
function useUnreadOnArrival(conversation, isLive) {
  const [arrival, setArrival] = useState({ unread: null, isSettled: false });
  const {
    readSeq: after,
    lastSeq: upTo,
    unreadCount: count,
  } = conversation ?? {};
  if (!arrival.isSettled && conversation && (count > 0 || isLive)) {
    const unread = count > 0 ? { after, upTo, count } : null;
    setArrival({ unread, isSettled: true });
  }
  return arrival.unread;
}

/**
 * A conversation in the shape of a paged query whose `data` is `{ rows, unread }`.
 * While its screen is in front it counts as viewed, and is marked as read.
 */
export function useConversation(id) {
  const chat = useChat();
  const isFocused = useIsFocused();
  const userId = useSession(({ user }) => user?.id);
  const conversation = useChatState((state) => state.conversations[id]);
  const thread = useChatState((state) => state.threads[id]);
  const outbox = useOutbox(({ items }) => items);
  const isLive = useChatState((state) => state.isCaughtUp);
  const unread = useUnreadOnArrival(conversation, isLive);

  const isReady =
    conversation &&
    thread &&
    (thread.revision !== NEVER_FETCHED || conversation.lastSeq === 0);
  const rows =
    conversation &&
    buildTimeline({
      messages: thread?.messages ?? [],
      pending: outbox.filter(({ conversationId }) => conversationId === id),
      userId,
      partnerReadSeq: conversation.partnerReadSeq,
      unread,
    });

  const query = useChatFetch({
    data: isReady || rows?.length > 0 ? { rows, unread } : undefined,
    hasMore: Boolean(isReady && thread.hasOlder),
    load: () => chat.loadThread(id),
    loadMore: () => chat.loadOlder(id),
  });

  const load = useEffectEvent(query.refetch);
  useEffect(() => {
    if (!chat || !isFocused) return;
    chat.open(id);
    load();
    return () => chat.close(id);
  }, [chat, id, isFocused]);

  return { conversation, query };
}
