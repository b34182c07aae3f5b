import { useState } from 'react';
import { PagedList } from '@/components/ui';
import { useDeleteConversation } from '@/hooks/messaging/useChatActions';
import { useInbox } from '@/hooks/messaging/useInbox';
import { useTranslation } from '@/hooks/useTranslation';
import { useChatState } from '@/stores/chat';
import { ConversationMenu } from '../ConversationMenu';
import { ChatRow } from './ChatRow';
import { NoAlertsNotice } from './NoAlertsNotice';

export function ChatList() {
  const { t } = useTranslation();
  const inbox = useInbox();
  const deleteConversation = useDeleteConversation();
  const [menu, setMenu] = useState({ id: null, open: false });
  const chosen = useChatState(({ conversations }) => conversations[menu.id]);
  const openMenu = (id) => setMenu({ id, open: true });

  return (
    <>
      <PagedList
        query={inbox}
        header={<NoAlertsNotice />}
        keyboardDismissMode="on-drag"
        empty={{
          icon: 'chat-bubble-outline',
          title: t('chat.empty.title'),
          message: t('chat.empty.message'),
          action: { label: t('chat.empty.action'), href: '/messages/people' },
        }}
        renderItem={({ conversation, pending, activeAt }) => (
          <ChatRow
            conversation={conversation}
            pending={pending}
            activeAt={activeAt}
            onMenu={openMenu}
            onDelete={deleteConversation}
          />
        )}
      />
      {chosen && (
        <ConversationMenu
          conversation={chosen}
          open={menu.open}
          onClose={() => setMenu({ ...menu, open: false })}
        />
      )}
    </>
  );
}
