import { useLayoutEffect, useRef } from 'react';
import { DOUBLE_TAP } from './doubleTap';

/** Covers the point of a tap for a moment. A tap on the cover calls `onTap` with what lies below. */
function cover(x, y, onTap) {
  const { ms, distance } = DOUBLE_TAP;
  const shield = document.createElement('div');
  Object.assign(shield.style, {
    position: 'fixed',
    zIndex: 10_000,
    left: `${x - distance}px`,
    top: `${y - distance}px`,
    width: `${2 * distance}px`,
    height: `${2 * distance}px`,
    touchAction: 'manipulation',
  });
  // The focus stays where the first tap put it.
  shield.onmousedown = (event) => event.preventDefault();
  shield.onclick = ({ clientX, clientY }) => onTap(document.elementsFromPoint(clientX, clientY)[1]);
  document.body.append(shield);
  setTimeout(() => shield.remove(), ms);
}

/** As on a phone, but a page can keep the second half from fields and links too. */
export function useTapGuard({ meaning, onPress }) {
  const ref = useRef(null);
  const latestMeaning = useRef(meaning);
  useLayoutEffect(() => {
    latestMeaning.current = meaning;
  }, [meaning]);

  function press(event) {
    const { clientX: x, clientY: y } = event?.nativeEvent ?? {};
    // A key presses no point.
    if (x || y) {
      cover(x, y, (below) => {
        if (ref.current?.contains(below) && latestMeaning.current === meaning) ref.current.click();
      });
    }
    onPress();
  }

  return { ref, onPress: press };
}
