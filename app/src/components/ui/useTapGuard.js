import { useLayoutEffect, useRef, useState } from 'react';

const DOUBLE_TAP_MS = 450;
const FINGER = 24;

let lastTap = { at: -Infinity };
const timeLeft = () => lastTap.at + DOUBLE_TAP_MS - performance.now();

const isUnderFinger = ({ left, right, top, bottom }) =>
  lastTap.x > left - FINGER &&
  lastTap.x < right + FINGER &&
  lastTap.y > top - FINGER &&
  lastTap.y < bottom + FINGER;

/**
 * The props of a Pressable that does not take the second half of a double tap, when it has
 * appeared or changed its `meaning` since the first half, or was uncovered by it.
 */
export function useTapGuard({ meaning, disabled, onPress }) {
  const ref = useRef(null);
  const tapBefore = useRef(null);
  const [held, setHeld] = useState(false);

  // A control that appears under the finger also says that it cannot be used yet.
  useLayoutEffect(() => {
    tapBefore.current = lastTap;
    if (timeLeft() <= 0) return undefined;
    const box = ref.current?.getBoundingClientRect?.();
    if (!box || !isUnderFinger(box)) return undefined;
    setHeld(true);
    const timer = setTimeout(() => setHeld(false), timeLeft());
    return () => {
      clearTimeout(timer);
      setHeld(false);
    };
  }, [meaning]);

  function press(event) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A key or a screen reader presses no point.
    if (x || y) {
      const isSecond = timeLeft() > 0 && isUnderFinger({ left: x, right: x, top: y, bottom: y });
      if (isSecond && (tapBefore.current === lastTap || !lastTap.ref.current)) return;
      lastTap = { at: performance.now(), x, y, ref };
    }
    onPress();
  }

  return { ref, disabled: disabled || held, onPress: press };
}
