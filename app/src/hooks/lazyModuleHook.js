import { useEffect, useState } from 'react';
import { useConnection } from './useConnection';

/** Makes a hook that gives the exports of a large module, or null until `load` has brought it. */
export function lazyModuleHook(load) {
  let exported = null;

  return function useLazyModule() {
    const [loaded, setLoaded] = useState(exported);
    const { online } = useConnection();

    useEffect(() => {
      if (loaded) return;
      load().then(
        (module) => {
          exported = module;
          setLoaded(module);
        },
        () => {}, // A browser that is offline tries again when it is back.
      );
    }, [loaded, online]);

    return loaded;
  };
}
