import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, QueryState } from '@/components/ui';
import { useConversation } from '@/hooks/messaging/useConversation';
import { ConversationFoot } from './ConversationFoot';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';

export function ConversationScreen({ id }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { conversation, query } = useConversation(id);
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
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      {conversation && <ConversationHeader conversation={conversation} />}
      <Column grow gap="none">
        <QueryState
          query={query}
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
      <MessageMenu
        row={menuRow}
        onReply={onReply}
        onClose={() => setMenuKey(null)}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
