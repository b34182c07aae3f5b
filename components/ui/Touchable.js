import { router } from 'expo-router';
import { Pressable, StyleSheet } from 'react-native';

const TOGGLES = ['checkbox', 'radio', 'switch'];

/** Anything that can be pressed: it dims, has a role, and opens `href` if given. */
export function Touchable({
  href,
  onPress,
  role = href ? 'link' : 'button',
  disabled,
  style,
  ...props
}) {
  function press(event) {
    onPress?.(event);
    if (href) router.push(href);
  }

  // In a browser only buttons answer the space bar by themselves.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={TOGGLES.includes(role) ? pressOnSpace : undefined}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
