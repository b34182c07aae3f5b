import { StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { Box } from './primitives';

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
    <Box
      style={[
        styles.row,
        GAPS[gap],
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
    <Box
      style={[GAPS[gap], grow && styles.grow, padded && styles.padded, style]}
      {...props}
    />
  );
}

export function Divider({ inset }) {
  const styles = useStyles();
  return <Box style={[styles.divider, inset && styles.inset]} />;
}

const GAPS = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACE).map(([name, gap]) => [name, { gap }])
  )
);

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  grow: { flex: 1 },
  padded: { paddingHorizontal: GUTTER },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  inset: { marginHorizontal: GUTTER },
}));
