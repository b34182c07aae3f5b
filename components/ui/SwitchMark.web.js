import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';

// The browser's `Switch` holds an input of its own, and breaks right to left.
export function SwitchMark({ value }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 48,
    padding: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
    transitionDuration: '120ms',
  },
  trackOn: { backgroundColor: colors.brand, paddingStart: 24 },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.full,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onBrand },
}));
