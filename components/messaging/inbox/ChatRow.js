import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '@/components/connections/PersonAvatar';
import {
  Badge,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  useIsCramped,
} from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { serverNow } from '@/lib/api/clock';
import { menuGestures } from '../menuGestures';
import { ChatPreview } from './ChatPreview';
import { SwipeToDelete } from './SwipeToDelete';

// The width at which a name still fits beside "Request" and the time.
const ROOM_FOR_BADGE = 360;

export function ChatRow({ conversation, pending, activeAt, onMenu, onDelete }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, partner, unreadCount, muted, isRequest } = conversation;
  const isToday = isSameDay(activeAt, serverNow());
  const isCramped = useIsCramped(ROOM_FOR_BADGE);
  const request = isRequest && (
    <Badge label={t('chat.request')} tone="warning" />
  );

  const draw = (isSwiped) => (
    <Touchable
      href={`/conversations/${id}`}
      onPress={(event) => isSwiped && event.preventDefault()}
      {...menuGestures(() => !isSwiped && onMenu(id), t('common.more'))}
      style={styles.row}
    >
      <PersonAvatar person={partner} size={52} />
      <Column grow gap="none">
        <Row>
          <Row grow>
            <Text variant="heading" numberOfLines={1} style={styles.name}>
              {partner?.displayName ?? t('people.deleted')}
            </Text>
            {!isCramped && request}
          </Row>
          <Text variant="caption" color={unreadCount > 0 ? 'brand' : 'muted'}>
            {isToday ? format.time(activeAt) : format.day(activeAt)}
          </Text>
        </Row>
        <Row style={styles.second}>
          <ChatPreview conversation={conversation} pending={pending} />
          {muted && (
            <Column accessible role="img" aria-label={t('chat.muted')}>
              <Icon name="notifications-off" size={16} color="muted" />
            </Column>
          )}
          {unreadCount > 0 && (
            <Badge
              tone="solid"
              label={unreadCount > 999 ? '999+' : String(unreadCount)}
              spoken={t('chat.unread', { count: unreadCount })}
            />
          )}
        </Row>
        {isCramped && <Row>{request}</Row>}
      </Column>
    </Touchable>
  );

  return (
    <SwipeToDelete id={id} onDelete={onDelete}>
      {draw}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  name: { flexShrink: 1 },
  second: { minHeight: 24 },
});
