import { createSlice } from '@reduxjs/toolkit';
import { restored } from '../../../store/device';
import { BLANK_TRIP, NOWHERE, pointAt, slotsOf } from './draftTrip';

const RECENT_PLACES = 30;

const blank = {
  trip: BLANK_TRIP,
  /** Whether the passenger has put work into it, which another draft must not replace unasked. */
  edited: false,
  /** The blank or copied trip that waits for that answer. */
  offeredTrip: null,
  /** Holds the `clientKey` of a Send that may have arrived unanswered, which later ones use too. */
  tried: null,
  /** Whether a Send went through while the passenger was changing the draft. */
  sentMeanwhile: false,
  /** Why the time was refused on leaving a step. */
  timeRefusal: null,
};

function edit(state, changes) {
  Object.assign(state.trip, changes);
  state.edited = true;
}

function editPoint(state, slot, changes) {
  Object.assign(pointAt(state.trip, slot), changes);
  state.edited = true;
}

function remember(state, { id, line }) {
  const others = state.recentPlaces.filter(
    (place) => place.id !== id || (place.line && place.line !== line),
  );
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
    returnChosen: (state, { payload }) =>
      edit(state, { back: { ...state.trip.back, repeatedHour: null, ...payload } }),
    /** A slot that the draft does not have yet becomes its last stop. */
    placePicked(state, { payload: { slot, id, line = '', sameTown } }) {
      if (!pointAt(state.trip, slot)) state.trip.stops.push({ ...NOWHERE, slot, waitMinutes: 0 });
      const before = pointAt(state.trip, slot);
      // A line that came with a place leaves with it; one typed by hand stays within its town.
      const keepsLine = !line && (before.id === id || (before.typed && sameTown));
      editPoint(state, slot, keepsLine ? { id } : { id, line, typed: false });
      remember(state, { id, line });
    },
    pointEdited: (state, { payload: { slot, ...changes } }) => editPoint(state, slot, changes),
    stopMoved(state, { payload: { slot, to } }) {
      const stops = state.trip.stops.filter((stop) => stop.slot !== slot);
      stops.splice(to, 0, pointAt(state.trip, slot));
      edit(state, { stops });
    },
    stopRemoved: (state, { payload }) =>
      edit(state, { stops: state.trip.stops.filter(({ slot }) => slot !== payload) }),
    endsSwapped(state) {
      const { from, to, stops } = state.trip;
      edit(state, { from: to, to: from, stops: [...stops].reverse() });
    },
    tripOffered(state, { payload }) {
      state.offeredTrip = payload;
    },
    draftReplaced: (state, { payload }) => restart(state, payload),
    sendTried(state, { payload: clientKey }) {
      state.tried = { clientKey };
    },
    sendForgotten(state) {
      Object.assign(state, { tried: null, sentMeanwhile: false });
    },
    earlierVersionSent(state) {
      state.sentMeanwhile = true;
    },
    timeRefused(state, { payload }) {
      state.timeRefusal = payload;
    },
    draftSent(state) {
      const points = slotsOf(state.trip).map((slot) => pointAt(state.trip, slot));
      for (const point of points.reverse()) if (point.id) remember(state, point);
      restart(state);
    },
  },
  // A draft stored by an earlier release lacks the newer fields, and a question ends with its run.
  extraReducers: (builder) =>
    builder.addCase(restored, (state) => {
      const trip = { ...BLANK_TRIP, ...state.trip };
      Object.assign(state, { trip, offeredTrip: null, timeRefusal: null });
    }),
});

export const {
  tripEdited,
  departureChosen,
  returnChosen,
  placePicked,
  pointEdited,
  stopMoved,
  stopRemoved,
  endsSwapped,
  tripOffered,
  draftReplaced,
  sendTried,
  sendForgotten,
  earlierVersionSent,
  timeRefused,
  draftSent,
} = draft.actions;

export const selectDraft = (state) => state.draft;
