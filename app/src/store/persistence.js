import { loadStored, saveStored } from '../services/storage';
import { storableCache } from './cache';
import { restored } from './device';
import { selectToken } from './session';

const CACHE_DELAY_MS = 300;

/** Restores the named slices and the cached replies, then stores every change to them. */
export function persist(store, sliceNames) {
  let unsubscribe;
  let cacheTimer;
  let stopped = false;

  function saveCache() {
    cacheTimer = null;
    const state = store.getState();
    // A cache that does not fit costs only the offline view.
    saveStored('cache', selectToken(state) ? storableCache(state) : {}).catch(() => {});
  }

  function saveChanges(before, after) {
    for (const name of sliceNames) {
      if (after[name] !== before[name]) saveStored(name, after[name]);
    }
    if (selectToken(before) && !selectToken(after)) saveCache();
    else if (after.api.queries !== before.api.queries) {
      cacheTimer ??= setTimeout(saveCache, CACHE_DELAY_MS);
    }
  }

  // The cache is read apart, so that an unreadable one cannot cost the sign-in or a draft.
  Promise.all([sliceNames, ['cache']].map((keys) => loadStored(keys).catch(() => ({})))).then(
    ([slices, cache]) => {
      if (stopped) return;
      store.dispatch(restored({ slices, ...cache }));
      let saved = store.getState();
      unsubscribe = store.subscribe(() => {
        const before = saved;
        saved = store.getState();
        saveChanges(before, saved);
      });
    },
  );

  return () => {
    stopped = true;
    unsubscribe?.();
    clearTimeout(cacheTimer);
  };
}
