import { createAction } from '@reduxjs/toolkit';
import { loadForTab, saveForTab, saveStored, watchOtherTabs } from '../services/storage';
import { storableCache } from './cache';
import { restored } from './device';
import { selectOwnerId, selectToken } from './session';
import { loadUpgraded } from './upgrades';

const CACHE_DELAY_MS = 300;

/** Carries `{slices}` that another tab of this browser has stored. */
export const storedElsewhere = createAction('device/storedElsewhere');

// Storage that is full or refused costs only what a restart would have found.
const save = (key, value) => saveStored(key, value).catch(() => {});

/** A tab's own copy of a slice wins over the one that any tab stored last, if it is the owner's. */
function withTabCopies(slices, names) {
  const ownerId = slices.session && selectOwnerId(slices);
  for (const name of names) {
    const copy = loadForTab(name);
    if (copy && copy.ownerId === ownerId) slices[name] = copy.value;
  }
  return slices;
}

/**
 * Restores the slices in `names` and the cached replies, then stores every change to them. In a
 * browser, all tabs follow each other's changes to those in `shared`. Each keeps its own copy of
 * those in `perTab`, which maps a name to a test of whether a value holds work.
 */
export function persist(store, { names, shared, perTab }) {
  const changedHere = new Set();
  let stops = [];
  let stopped = false;
  let following = false;
  let cacheTimer;

  function saveCache() {
    cacheTimer = null;
    const state = store.getState();
    save('cache', selectToken(state) ? storableCache(state) : {});
  }

  const saveTabCopy = (state, name) =>
    saveForTab(name, { ownerId: selectOwnerId(state), value: state[name] });

  function saveChanges(before, after) {
    const newOwner = selectOwnerId(before) !== selectOwnerId(after);
    for (const name of names.filter((each) => after[each] !== before[each])) {
      if (name in perTab) saveTabCopy(after, name);
      // The other tab has stored all that follows from its change.
      if (following) continue;
      changedHere.add(name);
      save(name, after[name]);
    }
    if (newOwner || (selectToken(before) && !selectToken(after))) saveCache();
    else if (after.api.queries !== before.api.queries) {
      cacheTimer ??= setTimeout(saveCache, CACHE_DELAY_MS);
    }
  }

  function follow(name, value) {
    if (name in perTab) {
      // A tab that has finished its work must not leave a restart without this one's.
      const own = store.getState()[name];
      if (changedHere.has(name) && perTab[name](own) && !perTab[name](value)) save(name, own);
      return;
    }
    following = true;
    store.dispatch(storedElsewhere({ slices: { [name]: value } }));
    following = false;
  }

  loadUpgraded([...names, 'cache']).then(({ cache, ...slices }) => {
    if (stopped) return;
    store.dispatch(restored({ slices: withTabCopies(slices, Object.keys(perTab)), cache }));
    let saved = store.getState();
    for (const name of Object.keys(perTab)) saveTabCopy(saved, name);
    stops = [
      store.subscribe(() => {
        const before = saved;
        saved = store.getState();
        saveChanges(before, saved);
      }),
      watchOtherTabs(follow, [...shared, ...Object.keys(perTab)]),
    ];
  });

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    clearTimeout(cacheTimer);
  };
}
