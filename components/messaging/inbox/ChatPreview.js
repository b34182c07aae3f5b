import { StyleSheet } from 'react-native';
import { Row, Text, UserText } from '@/components/ui';
import { excerptOf } from '@/domain/messaging';
import { useTranslation } from '@/hooks/useTranslation';
import { readLinks } from '@/lib/messaging/links';
import { useChatDrafts, useChatState } from '@/stores/chat';
import { DeliveryMark } from '../DeliveryMark';

function Line({ lead, color = 'muted', children }) {
  return (
    <Row grow gap="xs">
      {lead}
      <UserText
        variant="detail"
        color={color}
        numberOfLines={1}
        style={styles.text}
      >
        {excerptOf(children).replace(/\s+/g, ' ')}
      </UserText>
    </Row>
  );
}

/** A chat's second line: typing, a draft, an unsent message, or the last one. */
export function ChatPreview({ conversation, pending }) {
  const { t } = useTranslation();
  const { id, partner, lastMessage, partnerReadSeq, unreadCount } =
    conversation;
  const isTyping = useChatState(({ typing }) => id in typing);
  const draft = useChatDrafts(({ drafts }) => drafts[id]?.trim());

  function describe({ text }) {
    const { page, parts } = readLinks(text);
    const words = parts.map((part) => part.text).join('');
    return words || t(`chat.cards.${page.kind}`);
  }

  if (isTyping) return <Line color="brand">{t('chat.typing')}</Line>;
  if (draft && unreadCount === 0) {
    const label = (
      <Text variant="label" color="brand">
        {t('chat.draft')}
      </Text>
    );
    return <Line lead={label}>{draft}</Line>;
  }
  if (pending) {
    const mark = <DeliveryMark status={pending.status} />;
    return <Line lead={mark}>{describe(pending)}</Line>;
  }
  if (!lastMessage) return <Line>{t('chat.noMessages')}</Line>;
  if (lastMessage.deletedForAll) return <Line>{t('chat.messageDeleted')}</Line>;
  if (lastMessage.bookingId) return <Line>{t('chat.lessonConfirmed')}</Line>;

  const isMine = lastMessage.senderId !== partner?.id;
  const status = lastMessage.seq <= partnerReadSeq ? 'read' : 'sent';
  return (
    <Line
      lead={isMine && <DeliveryMark status={status} />}
      color={unreadCount > 0 ? 'text' : 'muted'}
    >
      {describe(lastMessage)}
    </Line>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
