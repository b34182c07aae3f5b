import { ActivityIndicator, StyleSheet } from 'react-native';
import { TONES } from '@/constants/colors';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { useOnline } from '@/hooks/useOnline';
import { useColors } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: TONES.solid,
  tonal: TONES.brand,
  danger: TONES.danger,
  plain: { ink: 'brand' },
};

/** `needsNetwork` disables it offline; give it to every button that writes. */
export function Button({
  label,
  icon,
  variant = 'filled',
  compact,
  loading,
  disabled,
  needsNetwork,
  style,
  ...props
}) {
  const colors = useColors();
  const isOnline = useOnline();
  const { ink, ground } = VARIANTS[variant];

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={Boolean(disabled || loading || (needsNetwork && !isOnline))}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[ground] },
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !loading && <Icon name={icon} size={20} color={ink} />}
      <Text
        variant={compact ? 'label' : 'heading'}
        color={ink}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
  },
  compact: { minHeight: TARGET, paddingHorizontal: SPACE.md, gap: 6 },
  label: { flexShrink: 1 },
});
