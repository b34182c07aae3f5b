import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

/**
 * A segmented control for a few short `options` of `{ value, label }`. In a window
 * narrower than `evenFrom`, each segment is as wide as its label needs.
 */
export function Choice({
  label,
  hideLabel,
  hint,
  error,
  options,
  value,
  onChange,
  disabled,
  evenFrom,
  style,
  ref,
}) {
  const styles = useStyles();
  const isCramped = useIsCramped(evenFrom);

  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, isCramped && styles.wrapping]}
      >
        {options.map((option, place) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              ref={place === 0 ? ref : undefined}
              role="radio"
              aria-checked={isChosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isCramped ? styles.fitted : styles.even,
                isChosen && styles.chosen,
              ]}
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
  wrapping: { flexWrap: 'wrap' },
  even: { flex: 1 },
  fitted: { flexGrow: 1, minWidth: 40, maxWidth: '100%' },
  segment: {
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
