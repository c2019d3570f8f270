import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { forgetCopies } from '../services/storedFiles';
import { api } from './api';
import { keepLatestReplies } from './cache';
import { device, restored } from './device';
import { entrance } from './entrance';
import { language } from './language';
import { followConnection, followServer } from './live';
import { persist } from './persistence';
import { selectToken, selectUser, session, signedOut } from './session';

function reducerFor(remembered) {
  const slices = combineSlices(api, device, entrance, language, session, ...remembered);
  return (state, action) => {
    if (signedOut.match(action)) {
      return slices({ api: state.api, device: state.device, language: state.language }, action);
    }
    if (!restored.match(action)) return slices(state, action);
    // Laid over the initial state, so that a slice can gain fields between releases.
    const stored = Object.entries(action.payload.slices).map(([name, value]) => [
      name,
      { ...state[name], ...value },
    ]);
    return slices({ ...state, ...Object.fromEntries(stored) }, action);
  };
}

const clearOnSignOut = (store) => (next) => (action) => {
  const result = next(action);
  if (signedOut.match(action)) {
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
        .prepend(keepLatestReplies, clearOnSignOut)
        .concat(api.middleware),
  });

const stopAll = (stops) => stops.forEach((stop) => stop());

/** Connects the store to the device and the server, and returns a function that undoes it. */
export function startStore(store, { remembered, whileSignedIn }) {
  let liveToken = null;
  let liveStops = [];

  function followSession() {
    const state = store.getState();
    const token = selectUser(state)?.role ? selectToken(state) : null;
    if (token === liveToken) return;
    liveToken = token;
    stopAll(liveStops);
    liveStops = token
      ? [followServer, ...whileSignedIn].flatMap((start) => start(store, token))
      : [];
  }

  const names = [session, entrance, language, ...remembered].map(({ name }) => name);
  const stops = [persist(store, names), store.subscribe(followSession), followConnection(store)];
  return () => {
    stopAll([...stops, ...liveStops]);
    store.dispatch(api.util.resetApiState());
  };
}
