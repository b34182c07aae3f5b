import { StyleSheet } from 'react-native';
import { SPACE, TARGET } from '@/constants/layout';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `hideLabel` leaves only the box, for choosing rows of a list. */
export function Checkbox({
  label,
  hideLabel,
  hint,
  error,
  value,
  onChange,
  disabled,
}) {
  return (
    <FieldFrame hint={hint} error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'check-box' : 'check-box-outline-blank'}
          size={24}
          color={value ? 'brand' : 'muted'}
        />
        {!hideLabel && <Text style={styles.label}>{label}</Text>}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
  },
  label: { flex: 1 },
});
