import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A segmented control for a few short `options` of `{ value, label }`. */
export function Choice({
  label,
  hideLabel,
  hint,
  error,
  options,
  value,
  onChange,
  disabled,
  style,
}) {
  const styles = useStyles();

  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      style={style}
    >
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isChosen && styles.chosen]}
            >
              <Text variant="label" color={isChosen ? 'brand' : 'muted'} center>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
}));
