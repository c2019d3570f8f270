import { useEffect, useSyncExternalStore } from 'react';
import { createSignal } from '../utils/signal';
import { useConnection } from './useConnection';

/**
 * Makes a hook that gives the exports of a large module, or null until `load` has brought it.
 * The hook's own `useFailure` gives `{failed, retry}`. Its `load` fetches ahead. Coming back
 * online retries by itself.
 */
export function lazyModuleHook(load) {
  const exported = createSignal(null);
  const failed = createSignal(false);

  function retry() {
    if (exported.get()) return;
    failed.set(false);
    load().then(exported.set, () => failed.set(true));
  }

  function useLazyModule() {
    const { online } = useConnection();
    useEffect(retry, [online]);
    return useSyncExternalStore(exported.watch, exported.get);
  }

  useLazyModule.load = retry;
  useLazyModule.useFailure = function useFailure() {
    return { failed: useSyncExternalStore(failed.watch, failed.get), retry };
  };
  return useLazyModule;
}
