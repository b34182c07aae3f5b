import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { createStyles, useColors } from '@/hooks/useTheme';

/** A bar filled to `value`, from 0 to 1. Without a `label` it is decoration. */
export function ProgressBar({ value, label, color = 'brand', style }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const spoken = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };

  return (
    <View style={[styles.track, style]} {...spoken}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: RADIUS.full },
}));
