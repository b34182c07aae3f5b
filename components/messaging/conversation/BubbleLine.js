import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui';
import { useDirection } from '@/hooks/useLocale';

const REPLY_DISTANCE = 56;

/**
 * Places a bubble on its side. A swipe towards the start replies, and so leaves
 * the opposite one to the system's back gesture.
 */
export function BubbleLine({ isMine, onReply, children }) {
  const sign = useDirection() === 'rtl' ? 1 : -1;
  const pulled = useSharedValue(0);

  const swipe = Gesture.Pan()
    .enabled(Boolean(onReply))
    .activeOffsetX(sign * 16)
    .failOffsetX(sign * -8)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      'worklet';
      pulled.set(clamp(sign * translationX, 0, REPLY_DISTANCE));
    })
    .onEnd(() => {
      'worklet';
      if (pulled.get() === REPLY_DISTANCE) scheduleOnRN(onReply);
    })
    .onFinalize(() => {
      'worklet';
      pulled.set(withTiming(0));
    });

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: sign * pulled.get() }],
  }));
  const fade = useAnimatedStyle(() => ({
    opacity: pulled.get() / REPLY_DISTANCE,
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        <Animated.View style={[styles.hint, fade]}>
          <Icon name="reply" color="brand" />
        </Animated.View>
        <Animated.View style={[isMine ? styles.mine : styles.theirs, slide]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  mine: { flexDirection: 'row-reverse' },
  theirs: { flexDirection: 'row' },
  hint: {
    position: 'absolute',
    end: 8,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
});
