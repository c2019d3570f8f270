import { createSlice } from '@reduxjs/toolkit';
import { restored } from './device';

const MINUTE = 60_000;
const LIFETIMES = { link: 60 * MINUTE, code: 10 * MINUTE };

const stamped = (name) => ({
  prepare: (value) => ({ payload: { value, at: Date.now() } }),
  reducer(state, { payload }) {
    state[name] = payload;
  },
});

/**
 * What must outlast a reload, or a visit to the mail app, on the way in: the `link` that waits for
 * sign-in, and the address that a `code` went to.
 */
export const entrance = createSlice({
  name: 'entrance',
  initialState: { link: null, code: null },
  reducers: {
    linkKept: stamped('link'),
    codeSent: stamped('code'),
    linkDropped(state) {
      state.link = null;
    },
    codeDropped(state) {
      state.code = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(restored, (state) => {
      for (const [name, lifetime] of Object.entries(LIFETIMES)) {
        if (Date.now() - state[name]?.at > lifetime) state[name] = null;
      }
    }),
});

export const { linkKept, linkDropped, codeSent, codeDropped } = entrance.actions;

export const selectKeptLink = (state) => state.entrance.link?.value;
export const selectCodeAddress = (state) => state.entrance.code?.value;
