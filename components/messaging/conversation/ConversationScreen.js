import { useState } from 'react';
import { Column, QueryState, ScreenHeader } from '@/components/ui';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useSpokenArrivals } from '@/hooks/messaging/useSpokenArrivals';
import { useTranslation } from '@/hooks/useTranslation';
import { ConversationFoot } from './ConversationFoot';
import { ConversationHeader } from './ConversationHeader';
import { KeyboardSpace } from './KeyboardSpace';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { SkeletonBubbles } from './SkeletonBubbles';

export function ConversationScreen({ id }) {
  const { t } = useTranslation();
  const { conversation, query } = useConversation(id);
  useSpokenArrivals(conversation);
  const [replyToId, setReplyToId] = useState(null);
  const [menuKey, setMenuKey] = useState(null);

  // Both are looked up afresh, so a deleted message leaves them too.
  const rows = query.data?.rows ?? [];
  const menuRow = rows.find(({ key }) => key === menuKey);
  const replyTo = rows.find(
    ({ message }) => message.id === replyToId && message.text
  )?.message;
  const canWrite = Boolean(conversation?.partner) && !conversation.blocked;
  const onReply = canWrite ? setReplyToId : undefined;

  return (
    <Column grow gap="none">
      {conversation ? (
        <ConversationHeader conversation={conversation} />
      ) : (
        <ScreenHeader title={t('tabs.messages')} />
      )}
      <Column grow gap="none">
        <QueryState
          query={query}
          skeleton={<SkeletonBubbles />}
          isEmpty={() => rows.length === 0}
          empty={{
            icon: 'chat-bubble-outline',
            title: t('chat.noMessages'),
            message: canWrite ? t('chat.sayHello') : undefined,
          }}
        >
          {({ unread }) => (
            <MessageList
              query={query}
              rows={rows}
              unread={unread}
              conversation={conversation}
              menuKey={menuKey}
              onMenu={setMenuKey}
              onReply={onReply}
            />
          )}
        </QueryState>
      </Column>
      {conversation && (
        <ConversationFoot
          conversation={conversation}
          replyTo={replyTo}
          onEndReply={() => setReplyToId(null)}
        />
      )}
      <KeyboardSpace />
      <MessageMenu
        row={menuRow}
        onReply={onReply}
        onClose={() => setMenuKey(null)}
      />
    </Column>
  );
}
