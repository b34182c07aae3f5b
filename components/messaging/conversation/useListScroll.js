import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { SECOND } from '@/domain/time';

const NEAR_THE_END = 160;
const MEASURING_TIME = 60;
const HIGHLIGHT_TIME = 1.5 * SECOND;

/** Moves an inverted list of `rows`: to the unread, to a quoted message, to the end. */
export function useListScroll(rows, query) {
  const list = useRef(null);
  const [isAway, setAway] = useState(false);
  const [awaySeq, setAwaySeq] = useState(0);
  const [soughtSeq, setSoughtSeq] = useState(null);

  const toEnd = () => list.current?.scrollToOffset({ offset: 0 });
  const toRow = (index) => {
    if (index >= 0 && index < list.current?.props.data.length)
      list.current.scrollToIndex({ index, viewPosition: 0.8, animated: false });
  };

  const unreadIndex = rows.findIndex(({ startsUnread }) => startsUnread);
  const unreadKey = rows[unreadIndex]?.key;
  const toUnread = useEffectEvent(() => unreadIndex > 2 && toRow(unreadIndex));
  useEffect(() => {
    toUnread();
  }, [unreadKey]);

  const sendingKey = rows[0]?.status === 'sending' ? rows[0].key : null;
  useEffect(() => {
    if (sendingKey) list.current?.scrollToOffset({ offset: 0 });
  }, [sendingKey]);

  // A quoted message may lie several pages back.
  const oldestSeq = rows.at(-1)?.message.seq;
  const isLoaded = soughtSeq >= oldestSeq || !query.hasNextPage;
  const loadOlder = useEffectEvent(query.fetchNextPage);
  const toSought = useEffectEvent(() =>
    toRow(rows.findIndex(({ message }) => message.seq === soughtSeq))
  );
  useEffect(() => {
    if (soughtSeq === null) return;
    if (!isLoaded) return void loadOlder();
    toSought();
    const timer = setTimeout(() => setSoughtSeq(null), HIGHLIGHT_TIME);
    return () => clearTimeout(timer);
  }, [soughtSeq, isLoaded, oldestSeq]);

  return {
    isAway,
    toEnd,
    soughtSeq,
    seek: setSoughtSeq,
    missedCount: rows.filter(
      ({ isMine, message }) => !isMine && message.seq > awaySeq
    ).length,

    listProps: {
      ref: list,
      scrollEventThrottle: 100,
      onScroll({ nativeEvent }) {
        const isNowAway = nativeEvent.contentOffset.y > NEAR_THE_END;
        if (isNowAway === isAway) return;
        setAway(isNowAway);
        setAwaySeq(rows.find(({ message }) => message.seq)?.message.seq ?? 0);
      },
      // Rows have no height until they are drawn, so get closer and try again.
      onScrollToIndexFailed({ index, averageItemLength }) {
        const offset = index * averageItemLength;
        list.current.scrollToOffset({ offset, animated: false });
        setTimeout(() => toRow(index), MEASURING_TIME);
      },
    },
  };
}
