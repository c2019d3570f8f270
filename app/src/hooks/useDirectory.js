import { useEffect, useState } from 'react';
import { useConnection } from './useConnection';

let directory = null;

/** The exports of core's place directory, or null until it has loaded. It is too large to wait for. */
export function useDirectory() {
  const [loaded, setLoaded] = useState(directory);
  const { online } = useConnection();

  useEffect(() => {
    if (directory) return;
    import('@private-driver/core/places').then(
      (places) => {
        directory = places;
        setLoaded(places);
      },
      () => {}, // A browser that is offline tries again when it is back.
    );
  }, [online]);

  return loaded ?? directory;
}
