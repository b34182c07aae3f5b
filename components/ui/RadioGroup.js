import { StyleSheet, View } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { OptionRow } from './OptionRow';

/** One row for each of the `options` of `{ value, label, hint? }`. */
export function RadioGroup({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  disabled,
}) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.hint}
            lines={0}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.flush}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });
