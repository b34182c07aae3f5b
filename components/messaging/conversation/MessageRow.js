import { Badge, Box, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Bubble } from './Bubble';
import { BubbleLine } from './BubbleLine';
import { LessonLine } from './LessonLine';
import { NotSent } from './NotSent';

/** One message, under the day or unread divider that it starts. */
export function MessageRow({
  rowKey,
  message,
  isMine,
  status,
  startsDay,
  startsRun,
  unreadCount,
  partnerId,
  partnerName,
  isMarked,
  onMenu,
  onReply,
  onSeek,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const openMenu = () => onMenu(rowKey);
  const canReply = onReply && message.id && !message.deletedForAll;

  return (
    <Box style={startsRun ? styles.startsRun : styles.inRun}>
      {startsDay && (
        <Badge label={format.day(message.createdAt)} style={styles.day} />
      )}
      {unreadCount > 0 && (
        <Text variant="caption" color="brand" center style={styles.unread}>
          {t('chat.unread', { count: unreadCount })}
        </Text>
      )}
      <Box style={[styles.line, isMarked && styles.marked]}>
        {message.bookingId ? (
          <LessonLine message={message} />
        ) : (
          <BubbleLine
            isMine={isMine}
            onMenu={openMenu}
            onReply={canReply ? () => onReply(message.id) : undefined}
          >
            <Bubble
              message={message}
              isMine={isMine}
              status={status}
              startsRun={startsRun}
              partner={partnerId && { id: partnerId, displayName: partnerName }}
              onMenu={openMenu}
              onSeek={onSeek}
            />
          </BubbleLine>
        )}
        {(status === 'stuck' || status === 'refused') && (
          <NotSent message={message} />
        )}
      </Box>
    </Box>
  );
}

const useStyles = createStyles((colors) => ({
  startsRun: { paddingTop: SPACE.sm },
  inRun: { paddingTop: 2 },
  line: { paddingHorizontal: SPACE.md },
  marked: { backgroundColor: colors.warningSoft },
  day: { alignSelf: 'center', marginTop: SPACE.xs, marginBottom: SPACE.md },
  unread: {
    marginBottom: SPACE.sm,
    paddingVertical: 6,
    backgroundColor: colors.brandSoft,
  },
}));
