import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';

/** Children side by side. `gap` is a key of `SPACE`. */
export function Row({
  gap = 'sm',
  wrap,
  between,
  grow,
  padded,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        { gap: SPACE[gap] },
        wrap && styles.wrap,
        between && styles.between,
        grow && styles.grow,
        padded && styles.padded,
        style,
      ]}
      {...props}
    />
  );
}

/** Children one under another. */
export function Column({ gap = 'sm', grow, padded, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[
        { gap: SPACE[gap] },
        grow && styles.grow,
        padded && styles.padded,
        style,
      ]}
      {...props}
    />
  );
}

export function Divider({ inset }) {
  const styles = useStyles();
  return <View style={[styles.divider, inset && styles.inset]} />;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  padded: { paddingHorizontal: GUTTER },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  inset: { marginHorizontal: GUTTER },
}));
