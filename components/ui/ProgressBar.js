import { RADIUS } from '@/constants/layout';
import { createStyles, useGrounds } from '@/hooks/useTheme';
import { Box } from './primitives';

/** A bar filled to `value`, from 0 to 1. Without a `label` it is decoration. */
export function ProgressBar({ value, label, color = 'brand', style }) {
  const styles = useStyles();
  const grounds = useGrounds();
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
    <Box style={[styles.track, style]} {...spoken}>
      <Box style={[styles.bar, grounds[color], { width: `${percent}%` }]} />
    </Box>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: RADIUS.full },
}));
