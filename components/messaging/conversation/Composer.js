import { useEffect, useRef } from 'react';
import { Column, IconButton, MessageInput, Row, Text } from '@/components/ui';
import { MAX_MESSAGE_LENGTH, messageText } from '@/domain/messaging';
import { textLength } from '@/domain/text';
import { useChat } from '@/hooks/messaging/useChat';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { setChatDraft, useChatDrafts } from '@/stores/chat';
import { Quote } from './Quote';

const COUNT_FROM = MAX_MESSAGE_LENGTH - 200;

export function Composer({ conversation, replyTo, onEndReply }) {
  const { t } = useTranslation();
  const { id, partner } = conversation;
  const chat = useChat();
  const isOnline = useOnline();
  const input = useRef(null);
  const draft = useChatDrafts(({ drafts }) => drafts[id] ?? '');
  const length = textLength(draft.trim());
  const { data: text } = messageText.safeParse(draft);
  const canSend = Boolean(text) && isOnline;

  const replyToId = replyTo?.id;
  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  function change(value) {
    setChatDraft(id, value);
    if (value) chat.type(id);
  }

  function send() {
    chat.send(id, text, replyToId);
    setChatDraft(id, '');
    onEndReply();
    input.current?.focus();
  }

  return (
    <>
      {replyTo && (
        <Row gap="xs">
          <Column grow>
            <Quote message={replyTo} partner={partner} ground="fill" />
          </Column>
          <IconButton
            icon="close"
            color="muted"
            label={t('chat.cancelReply')}
            onPress={onEndReply}
          />
        </Row>
      )}
      {length > COUNT_FROM && (
        <Text
          variant="caption"
          color={length > MAX_MESSAGE_LENGTH ? 'danger' : 'muted'}
          direction="ltr"
          center
        >
          {`${length} / ${MAX_MESSAGE_LENGTH}`}
        </Text>
      )}
      <MessageInput
        ref={input}
        label={t('chat.message')}
        value={draft}
        onChange={change}
        invalid={length > MAX_MESSAGE_LENGTH}
        canSend={canSend}
        onSend={send}
      />
    </>
  );
}
