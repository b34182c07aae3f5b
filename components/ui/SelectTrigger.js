import { SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { inputBoxStyles } from './InputBox';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the chosen `text` and opens a picker: as a field, or with `chip` as a filter. */
export function SelectTrigger({
  label,
  hint,
  error,
  text,
  placeholder,
  chip,
  icon = 'expand-more',
  disabled,
  onPress,
  ref,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const control = {
    'aria-label': text ? `${label}: ${text}` : label,
    disabled,
    onPress,
    ref,
  };

  if (chip) {
    return (
      <Chip
        label={text ?? placeholder ?? label}
        selected={Boolean(text)}
        trailingIcon={icon}
        {...control}
      />
    );
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        style={[styles.box, styles.padded, error && styles.invalid]}
        {...control}
      >
        <Text
          color={text ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.text}
        >
          {text ?? placeholder ?? t('common.choose')}
        </Text>
        <Icon name={icon} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  ...inputBoxStyles(colors),
  padded: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    gap: SPACE.sm,
  },
  text: { flex: 1, minWidth: 0 },
}));
