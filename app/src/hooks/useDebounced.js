import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** A value as it was at the last pause in its changes, so that typing makes one call and not ten. */
export function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
