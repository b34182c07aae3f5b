import { router } from 'expo-router';
import { Pressable, StyleSheet } from 'react-native';
import { pressing } from './pressing';

/**
 * Anything that can be pressed: it dims, has a role, and opens `href` if given,
 * unless `onPress` calls `preventDefault`.
 */
export function Touchable({
  href,
  onPress,
  onPressIn,
  role: givenRole,
  disabled,
  style,
  ...props
}) {
  const role = givenRole ?? (href ? 'link' : 'button');

  function press(event) {
    onPress?.(event);
    // `push` would open the page twice for a double tap.
    if (href && !event?.defaultPrevented) router.navigate(href);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      {...pressing({ href, role, disabled, onPressIn, onPress: press })}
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
