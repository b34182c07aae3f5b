import { useEffect, useEffectEvent } from 'react';
import { buildInbox } from '@/lib/messaging/timeline';
import { useChatState, useOutbox } from '@/stores/chat';
import { useChat } from './useChat';
import { useChatFetch } from './useChatFetch';

/** My conversations, latest first and live, in the shape of a paged query. */
export function useInbox() {
  const chat = useChat();
  const conversations = useChatState((state) => state.conversations);
  const isListed = useChatState((state) => state.isListed);
  const hasMore = useChatState((state) => state.nextCursor !== null);
  const outbox = useOutbox(({ items }) => items);

  const query = useChatFetch({
    data: isListed ? { items: buildInbox(conversations, outbox) } : undefined,
    hasMore,
    load: () => chat.refresh(),
    loadMore: () => chat.loadMoreConversations(),
  });

  // An open socket keeps the list current by itself.
  const load = useEffectEvent(() => {
    if (!isListed || !useChatState.getState().isConnected) query.refetch();
  });
  useEffect(() => {
    if (chat && !query.isPaused) load();
  }, [chat, query.isPaused]);

  return query;
}
