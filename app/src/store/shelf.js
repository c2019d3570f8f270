import { createSlice } from '@reduxjs/toolkit';
import { restored } from './device';
import { selectOwnerId } from './session';

const KEPT_MS = 30 * 24 * 3_600_000;

/** The work of people who were signed out from elsewhere, by their id, while another is signed in. */
export const shelf = createSlice({
  name: 'shelf',
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(restored, (state) => {
      for (const [id, { at }] of Object.entries(state)) {
        if (Date.now() - at > KEPT_MS) delete state[id];
      }
    }),
});

/**
 * Makes the `personal` slices of a reducer belong to one person. When the device passes to another,
 * they go to the shelf; when it passes to nobody, as on signing out, they are dropped.
 */
export const withOwners = (reducer, personal) => (before, action) => {
  const state = reducer(before, action);
  if (!before?.device.ready) return state;
  const [from, to] = [before, state].map(selectOwnerId);
  if (from === to) return state;

  const slicesFrom = (read) => Object.fromEntries(personal.map((one) => [one.name, read(one)]));
  const { [to]: returning, ...others } = state.shelf;
  if (from && to) others[from] = { at: Date.now(), slices: slicesFrom(({ name }) => before[name]) };
  return {
    ...state,
    ...slicesFrom((slice) => ({ ...slice.getInitialState(), ...returning?.slices[slice.name] })),
    shelf: others,
  };
};
