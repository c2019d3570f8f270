import { useCallback, useEffect, useRef, useState } from 'react';
import { currentPosition, openSettings } from '../../../services/location';

const SLOW_AFTER_MS = 6000;

/**
 * Finds the directory's place nearest to the device. `status` is null, 'finding', 'slow', 'far' or
 * a failure of `currentPosition`. After `cancel` a late position changes nothing.
 */
export function useMyLocation(directory) {
  const [status, setStatus] = useState(null);
  const attempt = useRef(null);

  const cancel = useCallback(() => {
    clearTimeout(attempt.current);
    attempt.current = null;
    setStatus(null);
  }, []);
  useEffect(() => cancel, [cancel]);

  async function locate(onFound) {
    cancel();
    const timer = setTimeout(() => setStatus('slow'), SLOW_AFTER_MS);
    attempt.current = timer;
    setStatus('finding');
    const { failure, lat, lng } = await currentPosition();
    if (attempt.current !== timer) return;
    cancel();
    const place = !failure && directory.nearestPlace(lat, lng);
    if (place) onFound(place);
    else setStatus(failure ?? 'far');
  }

  return { status, locate, cancel, openSettings };
}
