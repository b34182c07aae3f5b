import { StyleSheet } from 'react-native';
import { TONES } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useGrounds } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

/** A short status or count. `spoken` is read out in place of a bare number. */
export function Badge({ label, icon, tone = 'neutral', spoken, style }) {
  const grounds = useGrounds();
  const { ink, ground } = TONES[tone];

  return (
    <Box
      accessible
      role={spoken ? 'img' : undefined}
      aria-label={spoken}
      style={[styles.badge, grounds[ground], style]}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
  },
  label: { fontWeight: '600', flexShrink: 1 },
});
