import { StyleSheet } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { Box } from './primitives';
import { Touchable } from './Touchable';

/** Pressable with `href` or `onPress`. `flush` drops the padding, for rows. */
export function Card({ flush, style, ...props }) {
  const styles = useStyles();
  const Surface = props.href || props.onPress ? Touchable : Box;
  return (
    <Surface style={[styles.card, !flush && styles.padded, style]} {...props} />
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    ...(colors.scheme === 'dark'
      ? { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border }
      : { boxShadow: '0 0 1px #131A1733, 0 2px 10px #131A1714' }),
  },
  padded: { padding: GUTTER, gap: SPACE.md },
}));
