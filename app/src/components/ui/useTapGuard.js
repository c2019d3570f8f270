import { useLayoutEffect, useRef } from 'react';
import { DOUBLE_TAP } from './doubleTap';

let lastTap = { at: -Infinity };

const followsLastTap = (x, y) =>
  performance.now() - lastTap.at < DOUBLE_TAP.ms &&
  Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.distance;

/**
 * The props of a Pressable that does not take the second half of a double tap, when it has appeared
 * or changed its `meaning` since the first half, or was uncovered by it.
 */
export function useTapGuard({ meaning, onPress }) {
  const ref = useRef(null);
  const tapBefore = useRef(null);
  useLayoutEffect(() => {
    tapBefore.current = lastTap;
  }, [meaning]);

  function press(event) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A screen reader presses no point.
    if (x || y) {
      if (followsLastTap(x, y) && (tapBefore.current === lastTap || !lastTap.ref.current)) return;
      lastTap = { at: performance.now(), x, y, ref };
    }
    onPress();
  }

  return { ref, onPress: press };
}
