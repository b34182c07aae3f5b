import { FlashList } from '@shopify/flash-list';
import { startTransition, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { sortChildren } from '@/lib/device/sortChildren';
import { Button } from './Button';

const MANY_ROWS = 10;
// Drawing a row and moving it each take much of a frame, so they get one each.
const AFTER_DRAWING = 30;

const indexOf = (row) => Number(row.dataset.index);

/** A FlashList that Tab and screen readers go through from the top down, or past. */
export function RecyclingList({ ListHeaderComponent: header, ...list }) {
  const end = useRef(null);
  const isLong = list.data.length >= MANY_ROWS;

  return (
    <>
      <FlashList
        scrollEventThrottle={1}
        {...list}
        // A browser needs no pull to refresh or animated scroller, which redraw for every row.
        refreshControl={undefined}
        renderScrollComponent={Scroller}
        CellRendererComponent={Cell}
        ListHeaderComponent={
          <>
            {header}
            {isLong && <SkipButton onPress={() => end.current.focus()} />}
          </>
        }
        ListHeaderComponentStyle={styles.aboveRows}
      />
      <View ref={end} tabIndex={-1} style={styles.end} />
    </>
  );
}

// The rows that scrolling brings are drawn in slices, with frames and input between them.
function Scroller({ onScroll, ...view }) {
  return (
    <ScrollView
      {...view}
      onScroll={(event) => startTransition(() => onScroll(event))}
    />
  );
}

// A recycled row is drawn at its new place, but would keep its old one in the page.
function Cell({ index, ref, style, ...view }) {
  useEffect(() => {
    const rows = ref.current.parentNode;
    const timer = setTimeout(() => {
      sortChildren(rows, indexOf);
      // Lays the moved row out now, apart from the next frame's own work.
      rows.getBoundingClientRect();
    }, AFTER_DRAWING);
    return () => clearTimeout(timer);
  }, [index, ref]);

  return (
    <View
      ref={ref}
      dataSet={{ index }}
      style={[styles.cell, style]}
      {...view}
    />
  );
}

// Tab alone never leaves a list that loads more as it scrolls.
function SkipButton({ onPress }) {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);

  return (
    <Button
      compact
      label={t('ui.skipList')}
      onPress={onPress}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.skip, !isFocused && styles.unseen]}
    />
  );
}

const styles = StyleSheet.create({
  // On a layer of its own, a row that only shifts is not painted again.
  cell: { willChange: 'transform' },
  aboveRows: { zIndex: 1 },
  skip: { position: 'absolute', top: '100%', start: GUTTER },
  unseen: { opacity: 0, pointerEvents: 'none' },
  end: { position: 'absolute', bottom: 0 },
});
