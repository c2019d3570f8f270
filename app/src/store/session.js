import { createAction, createSlice } from '@reduxjs/toolkit';

/** Empties the whole store. The payload, if any, tells the user why. */
export const signedOut = createAction('session/signedOut');

export const session = createSlice({
  name: 'session',
  initialState: {
    token: null,
    user: null,
    passwordCleared: false,
    inviteCode: null,
    farewell: null,
  },
  reducers: {
    signedIn(state, { payload: { token, user, passwordCleared = false } }) {
      Object.assign(state, { token, user, passwordCleared, farewell: null });
    },
    userLoaded(state, { payload }) {
      if (payload.id === state.user?.id) state.user = payload;
    },
    passwordOfferAnswered(state) {
      state.passwordCleared = false;
    },
    inviteOpened(state, { payload }) {
      state.inviteCode = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload = null }) => {
      state.farewell = payload;
    }),
});

export const { signedIn, userLoaded, passwordOfferAnswered, inviteOpened } = session.actions;

export const selectSession = (state) => state.session;
export const selectToken = (state) => state.session.token;
export const selectUser = (state) => state.session.user;
