import { useState } from 'react';
import { PixelRatio, TextInput, View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '@/constants/layout';
import { textDirection } from '@/domain/text';
import { useDirection } from '@/hooks/useLocale';
import { createStyles, useColors } from '@/hooks/useTheme';

/** The filled box around every text input. Typed text takes its own direction. */
export function InputBox({
  value,
  onChange,
  onFocus,
  onBlur,
  invalid,
  leading,
  trailing,
  style,
  inputStyle,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const interfaceDirection = useDirection();
  const [isFocused, setFocused] = useState(false);
  const text = String(value ?? '');
  const direction = text ? (textDirection(text) ?? 'ltr') : interfaceDirection;
  const side = props.multiline ? direction : interfaceDirection;

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {leading}
      <TextInput
        value={text}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        keyboardAppearance={colors.scheme}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {
            writingDirection: direction,
            textAlign: side === 'rtl' ? 'right' : 'left',
          },
          inputStyle,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export const inputBoxStyles = (colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.danger },
});

const useStyles = createStyles((colors) => ({
  ...inputBoxStyles(colors),
  focused: { borderColor: colors.brand },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120 * PixelRatio.getFontScale(),
    lineHeight: TYPE.body.lineHeight,
    verticalAlign: 'top',
  },
}));
