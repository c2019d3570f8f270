import { createSlice } from '@reduxjs/toolkit';
import { restored } from './device';
import { signedIn, signedOut } from './session';

const MINUTE = 60_000;
const LIFETIMES = { link: 60 * MINUTE, code: 10 * MINUTE };
const NOTHING = { link: null, code: null };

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
  initialState: NOTHING,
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
    builder
      .addCase(signedIn, (state) => ({ ...state, code: null }))
      .addCase(signedOut, () => NOTHING)
      .addCase(restored, (state) => {
        for (const [name, lifetime] of Object.entries(LIFETIMES)) {
          if (Date.now() - state[name]?.at > lifetime) state[name] = null;
        }
      }),
});

export const { linkKept, linkDropped, codeSent, codeDropped } = entrance.actions;

export const selectKeptLink = (state) => state.entrance.link?.value;
export const selectInviteCode = (state) => /\/invite\/([\w-]+)/.exec(selectKeptLink(state))?.[1];
export const selectCodeAddress = (state) => state.entrance.code?.value;
