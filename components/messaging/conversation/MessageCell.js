import { memo } from 'react';
import { View } from 'react-native';

// The list hands a cell its row and its separator.
function haveSameRow(before, after) {
  const was = before.children[0].props;
  const is = after.children[0].props;
  return Object.keys(is).every((name) => is[name] === was[name]);
}

/**
 * A FlatList's cell that is drawn again only when its row's props change. The
 * list's own cell is drawn again whenever a page, or in a browser any row, is added.
 */
export const MessageCell = memo(function MessageCell({
  style,
  onLayout,
  onFocusCapture,
  children,
}) {
  return (
    <View style={style} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}, haveSameRow);
