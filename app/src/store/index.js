import { combineSlices, configureStore, isAnyOf } from '@reduxjs/toolkit';
import { forgetCopies } from '../services/storedFiles';
import { followLanguage } from './accountApi';
import { api } from './api';
import { keepLatestReplies } from './cache';
import { device, restored } from './device';
import { entrance } from './entrance';
import { language } from './language';
import { followConnection, followServer } from './live';
import { persist, storedElsewhere } from './persistence';
import { farewell, selectToken, selectUser, session } from './session';
import { shelf, withOwners } from './shelf';
import { endTokens, tokensToEnd } from './tokensToEnd';

/** The session is written first, so that another tab knows whose the rest is. */
const SHARED_BY_TABS = [session, tokensToEnd, shelf];
const bringsSlices = isAnyOf(restored, storedElsewhere);

function reducerFor(remembered) {
  const own = [api, device, entrance, farewell, language, ...SHARED_BY_TABS];
  const slices = combineSlices(...own, ...remembered);
  return withOwners((state, action) => {
    if (!bringsSlices(action)) return slices(state, action);
    // At a start they are laid over the initial state, so that a slice can gain fields.
    const stored = Object.entries(action.payload.slices).map(([name, value]) => [
      name,
      restored.match(action) ? { ...state[name], ...value } : value,
    ]);
    return slices({ ...state, ...Object.fromEntries(stored) }, action);
  }, remembered);
}

const forgetRepliesOfLastUser = (store) => (next) => (action) => {
  const before = selectUser(store.getState());
  const result = next(action);
  if (before && before.id !== selectUser(store.getState())?.id) {
    store.dispatch(api.util.resetApiState());
    forgetCopies();
  }
  return result;
};

export const createStore = ({ remembered }) =>
  configureStore({
    reducer: reducerFor(remembered),
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(keepLatestReplies, forgetRepliesOfLastUser)
        .concat(api.middleware),
  });

const stopAll = (stops) => stops.forEach((stop) => stop());
const namesOf = (slices) => slices.map(({ name }) => name);

/** Connects the store to the device and the server, and returns a function that undoes it. */
export function startStore(store, { remembered, perTab, whileSignedIn }) {
  let liveToken = null;
  let liveStops = [];

  function followSession() {
    const state = store.getState();
    const token = selectUser(state)?.role ? selectToken(state) : null;
    if (token === liveToken) return;
    liveToken = token;
    stopAll(liveStops);
    liveStops = token
      ? [followServer, followLanguage, ...whileSignedIn].flatMap((start) => start(store, token))
      : [];
  }

  const kept = namesOf([...SHARED_BY_TABS, ...remembered]);
  const stops = [
    persist(store, {
      names: [...kept, ...namesOf([entrance, language])],
      shared: kept.filter((name) => !(name in perTab)),
      perTab,
    }),
    store.subscribe(followSession),
    followConnection(store),
    endTokens(store),
  ];
  return () => {
    stopAll([...stops, ...liveStops]);
    store.dispatch(api.util.resetApiState());
  };
}
