import { FlatList, StyleSheet, View } from 'react-native';
import { Badge, Button, IconButton, Skeleton } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { UPWARD_GROUP } from '@/lib/keyboard/groups';
import { MessageCell } from './MessageCell';
import { MessageRow } from './MessageRow';
import { MessageScroller } from './MessageScroller';
import { useListScroll } from './useListScroll';

// Holds the reader's place when a message arrives, unless they are at the end.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const renderScroller = (props) => <MessageScroller {...props} />;

function OlderMessages({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!query.hasNextPage) return null;
  return (
    <View style={styles.older}>
      {query.isFetchNextPageError ? (
        <Button
          variant="plain"
          label={t('common.retry')}
          onPress={query.fetchNextPage}
        />
      ) : (
        <Skeleton width={180} height={40} />
      )}
    </View>
  );
}

/** The list is inverted, so older pages join at its far end and nothing jumps. */
export function MessageList({
  query,
  rows,
  unread,
  conversation,
  menuKey,
  onMenu,
  onReply,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const newestFirst = [...rows].reverse();
  const scroll = useListScroll(newestFirst, query);
  const { partner } = conversation;

  function loadOlder() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  const renderRow = ({ item: row }) => (
    <MessageRow
      rowKey={row.key}
      message={row.message}
      isMine={row.isMine}
      status={row.status}
      startsDay={row.startsDay}
      startsRun={row.startsRun}
      unreadCount={row.startsUnread ? unread.count : 0}
      partnerId={partner?.id}
      partnerName={partner?.displayName}
      isMarked={row.key === menuKey || row.message.seq === scroll.soughtSeq}
      onMenu={onMenu}
      onReply={onReply}
      onSeek={scroll.seek}
    />
  );

  return (
    <>
      <FlatList
        inverted
        {...UPWARD_GROUP}
        data={newestFirst}
        renderItem={renderRow}
        CellRendererComponent={MessageCell}
        renderScrollComponent={renderScroller}
        initialNumToRender={20}
        // Few rows at a time and few screens of them, so that no frame is long.
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        onEndReached={loadOlder}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={KEEP_PLACE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={<OlderMessages query={query} />}
        {...scroll.listProps}
      />
      {scroll.isAway && (
        <View style={styles.jump}>
          {scroll.missedCount > 0 && (
            <Badge
              tone="solid"
              label={String(scroll.missedCount)}
              spoken={t('chat.unread', { count: scroll.missedCount })}
            />
          )}
          <IconButton
            icon="expand-more"
            label={t('chat.toLatest')}
            onPress={scroll.toEnd}
            style={styles.jumpButton}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingVertical: SPACE.sm },
  older: { padding: SPACE.md },
  jump: {
    position: 'absolute',
    end: SPACE.md,
    bottom: SPACE.md,
    alignItems: 'center',
    gap: SPACE.xs,
  },
  jumpButton: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 8px #00000026',
  },
}));
