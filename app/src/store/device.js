import { createAction, createSlice } from '@reduxjs/toolkit';

/** Carries what was stored on the device, by slice name, once it has been read. */
export const restored = createAction('device/restored');

export const device = createSlice({
  name: 'device',
  initialState: { ready: false, linked: true, silent: false, answered: false },
  reducers: {
    linkChanged(state, { payload }) {
      state.linked = payload;
      state.answered = false;
    },
    lineSilent(state, { payload }) {
      state.silent = payload;
      if (payload) state.answered = false;
    },
    serverAnswered(state, { payload }) {
      state.answered = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(restored, (state) => {
      state.ready = true;
    }),
});

export const { lineSilent, linkChanged, serverAnswered } = device.actions;

export const selectReady = (state) => state.device.ready;
/** An answer outweighs the device's word: a computer with no network still reaches localhost. */
export const selectOnline = ({ device: { linked, silent, answered } }) =>
  (linked && !silent) || answered;
