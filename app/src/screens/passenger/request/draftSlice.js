import { createSlice } from '@reduxjs/toolkit';
import { BLANK_TRIP } from './draftTrip';

const RECENT_PLACES = 5;

const blank = {
  trip: BLANK_TRIP,
  /** Whether the passenger has put work into it, which a copy must not replace unasked. */
  edited: false,
  /** The copy of an earlier request that waits for that answer. */
  offeredCopy: null,
  /** The first Send that may have arrived unanswered. Its `clientKey` serves every later one. */
  tried: null,
  /** Why the time was refused on leaving a step. */
  timeRefusal: null,
};

function edit(state, changes) {
  Object.assign(state.trip, changes);
  state.edited = true;
}

function remember(state, { id, line }) {
  const others = state.recentPlaces.filter((place) => place.id !== id);
  state.recentPlaces = [{ id, line }, ...others].slice(0, RECENT_PLACES);
}

function restart(state, trip = BLANK_TRIP) {
  Object.assign(state, blank, { trip, serial: state.serial + 1 });
}

/** The request that is being written. `serial` rises whenever another one takes its place. */
export const draft = createSlice({
  name: 'draft',
  initialState: { ...blank, serial: 0, recentPlaces: [] },
  reducers: {
    tripEdited: (state, { payload }) => edit(state, payload),
    departureChosen(state, { payload }) {
      edit(state, { repeatedHour: null, ...payload });
      state.timeRefusal = null;
    },
    placePicked(state, { payload: { end, id, line = '' } }) {
      const before = state.trip[end];
      // A line that was typed by hand stays; one that came with a place leaves with it.
      const keepsLine = !line && (before.typed || before.id === id);
      edit(state, { [end]: keepsLine ? { ...before, id } : { id, line, typed: false } });
      if (before.id !== id) state.trip.areaCodes = {};
      remember(state, { id, line });
    },
    lineTyped: (state, { payload: { end, line } }) =>
      edit(state, { [end]: { id: state.trip[end].id, line, typed: true } }),
    endsSwapped: (state) =>
      edit(state, { from: state.trip.to, to: state.trip.from, areaCodes: {} }),
    copyOffered(state, { payload }) {
      state.offeredCopy = payload;
    },
    draftReplaced: (state, { payload }) => restart(state, payload),
    sendTried(state, { payload }) {
      state.tried ??= payload;
    },
    keySpent(state) {
      state.tried = null;
    },
    timeRefused(state, { payload }) {
      state.timeRefusal = payload;
    },
    draftSent(state) {
      const { type, from, to } = state.trip;
      if (type === 'transfer' && to.id) remember(state, to);
      if (from.id) remember(state, from);
      restart(state);
    },
  },
});

export const {
  tripEdited,
  departureChosen,
  placePicked,
  lineTyped,
  endsSwapped,
  copyOffered,
  draftReplaced,
  sendTried,
  keySpent,
  timeRefused,
  draftSent,
} = draft.actions;

export const selectDraft = (state) => state.draft;
