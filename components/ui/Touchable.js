import { router } from 'expo-router';
import { Pressable, StyleSheet } from 'react-native';

// The key that each role answers in a browser, where only buttons do so by themselves.
const KEYS = { link: 'Enter', checkbox: ' ', radio: ' ', switch: ' ' };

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

  function pressOnKey(event) {
    if (event.key !== KEYS[role] || disabled) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={role in KEYS ? pressOnKey : undefined}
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
