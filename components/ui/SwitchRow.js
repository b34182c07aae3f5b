import { StyleSheet } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { ListRow } from './ListRow';
import { SwitchMark } from './SwitchMark';

/** The whole row is the switch. `padded` gives it a list row's gutters. */
export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
  needsNetwork,
  padded,
}) {
  const isOnline = useOnline();

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      title={label}
      subtitle={hint}
      icon={icon}
      lines={0}
      disabled={Boolean(disabled || (needsNetwork && !isOnline))}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark value={Boolean(value)} />}
      style={!padded && styles.flush}
    />
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
});
