import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

/** Springs a little smaller while `pressed`. */
export function PressSpring({ pressed, children }) {
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(pressed ? 0.96 : 1) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Fades in and out for as long as it is shown. */
export function Pulse(props) {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true)), [opacity]);
  return <Animated.View style={style} {...props} />;
}
