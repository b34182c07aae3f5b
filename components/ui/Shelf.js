import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, GUTTER, SPACE } from '@/constants/layout';

/** Cards on one line that scrolls from edge to edge. */
export function Shelf({ style, contentStyle = styles.cards, ...props }) {
  // A wide window likely has a mouse, which needs a bar to scroll sideways.
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.gutters, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  gutters: { paddingHorizontal: GUTTER },
  // The vertical padding leaves room for the cards' shadows.
  cards: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
