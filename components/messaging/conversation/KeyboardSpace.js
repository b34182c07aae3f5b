import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Grows with the keyboard, under a bar that already clears the home bar. */
export function KeyboardSpace() {
  const { bottom } = useSafeAreaInsets();
  // The library gives an open keyboard a negative height.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -height.value - bottom),
  }));
  return <Animated.View style={style} />;
}
