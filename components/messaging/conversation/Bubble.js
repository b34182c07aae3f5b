import { Link } from 'expo-router';
import { Pressable } from 'react-native';
import { Box, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { textDirection } from '@/domain/text';
import { useFormat } from '@/hooks/useLocale';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { readLinks } from '@/lib/messaging/links';
import { DeliveryMark } from '../DeliveryMark';
import { menuGestures } from '../menuGestures';
import { PageCard } from './PageCard';
import { Quote } from './Quote';

export function Bubble({
  message,
  isMine,
  status,
  startsRun,
  partner,
  onMenu,
  onSeek,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { text, replyTo, deletedForAll, createdAt } = message;
  const { page, parts } = readLinks(text);
  const words = parts.filter(({ href }) => !href).map((part) => part.text);
  const isPlain = parts.length === 1 && words.length === 1;

  // A screen reader must still reach a quote or card inside the bubble.
  return (
    <Pressable
      accessible={!replyTo && !page}
      tabIndex={-1}
      {...menuGestures(onMenu, t('chat.messageOptions'))}
      style={[
        styles.bubble,
        isMine ? styles.mine : styles.theirs,
        startsRun && (isMine ? styles.myFirst : styles.theirFirst),
      ]}
    >
      {startsRun && (
        // The eye tells the sender by the bubble's side.
        <Box
          accessible
          role="img"
          aria-label={
            isMine
              ? t('chat.you')
              : (partner?.displayName ?? t('people.deleted'))
          }
          style={styles.sender}
        />
      )}
      {replyTo && (
        <Box style={styles.inset}>
          <Quote
            message={replyTo}
            partner={partner}
            ground="background"
            onPress={() => onSeek(replyTo.seq)}
            onLongPress={onMenu}
          />
        </Box>
      )}
      {page && (
        <Box style={styles.inset}>
          <PageCard page={page} onLongPress={onMenu} />
        </Box>
      )}
      <Box style={styles.body}>
        {deletedForAll ? (
          <Row gap="xs">
            <Icon name="block" size={16} color="muted" />
            <Text color="muted">{t('chat.messageDeleted')}</Text>
          </Row>
        ) : (
          <Text
            direction={textDirection(words.join('')) ?? 'ltr'}
            style={styles.text}
          >
            {isPlain
              ? words[0]
              : parts.map((part, index) =>
                  part.href ? (
                    <Link
                      key={index}
                      href={part.href}
                      target={part.page ? undefined : '_blank'}
                      rel="noreferrer"
                      onLongPress={onMenu}
                      style={styles.link}
                    >
                      {part.text}
                    </Link>
                  ) : (
                    part.text
                  )
                )}
          </Text>
        )}
        <Row gap="xs" style={styles.stamp}>
          <Text variant="caption" color="muted">
            {format.time(createdAt)}
          </Text>
          {status && !deletedForAll && <DeliveryMark status={status} />}
        </Row>
      </Box>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: 18,
    borderCurve: 'continuous',
    cursor: 'auto',
  },
  mine: { backgroundColor: colors.brandSoft },
  theirs: { backgroundColor: colors.fill },
  myFirst: { borderTopEndRadius: SPACE.xs },
  theirFirst: { borderTopStartRadius: SPACE.xs },
  sender: { position: 'absolute', width: 1, height: 1 },
  inset: { marginHorizontal: -SPACE.xs, marginTop: 1, marginBottom: SPACE.xs },
  // The time shares the line of a short message, and drops under a long one.
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  link: { color: colors.brand, textDecorationLine: 'underline' },
  stamp: { paddingBottom: 1 },
}));
