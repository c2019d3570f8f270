import { createAction, createSlice } from '@reduxjs/toolkit';
import { restored } from './device';

/**
 * Ends the sign-in. The payload is `{farewell?, keepsWork?, tokenToEnd?}`: what to tell the user,
 * whether their draft and unsent chat wait for them, and a token that the server still honours.
 */
export const signedOut = createAction('session/signedOut', (payload = {}) => ({ payload }));

const NOBODY = {
  token: null,
  user: null,
  /** What to offer once the user is in: a new 'password', or proving their 'address'. */
  offer: null,
  /** 'password' or 'deletion', while that call may have ended the token with no word of it. */
  lostReply: null,
  /** Who was signed out from elsewhere, and still owns the work on this device. */
  absentId: null,
};

export const session = createSlice({
  name: 'session',
  initialState: NOBODY,
  reducers: {
    signedIn: (_state, { payload: { token, user, offer = null } }) => ({
      ...NOBODY,
      token,
      user,
      offer,
    }),
    userLoaded(state, { payload }) {
      if (payload.id === state.user?.id) Object.assign(state, { user: payload, lostReply: null });
    },
    offerAnswered(state) {
      state.offer = null;
    },
    replyLost(state, { payload }) {
      state.lostReply = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, (state, { payload }) => ({
        ...NOBODY,
        absentId: payload.keepsWork ? state.user.id : null,
      }))
      // The secure store can lose the token, as when a phone is restored from a backup.
      .addCase(restored, (state) =>
        state.user && !state.token ? { ...NOBODY, absentId: state.user.id } : state,
      ),
});

export const { signedIn, userLoaded, offerAnswered, replyLost } = session.actions;

export const selectSession = (state) => state.session;
export const selectToken = (state) => state.session.token;
export const selectUser = (state) => state.session.user;
/** Whose draft and unsent chat the store holds. */
export const selectOwnerId = ({ session: { user, absentId } }) => user?.id ?? absentId;

/** Why the last user was signed out, as `{code, message?}`. It is theirs, so it is never stored. */
export const farewell = createSlice({
  name: 'farewell',
  initialState: null,
  reducers: { farewellRead: () => null },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, (_state, { payload }) => payload.farewell ?? null)
      .addCase(signedIn, () => null),
});

export const { farewellRead } = farewell.actions;
export const selectFarewell = (state) => state.farewell;

export const accountDeleted = () => signedOut({ farewell: { code: 'deleted' } });

// These end the token before their reply arrives, and see to the outcome themselves.
const isEndingToken = (state) =>
  Object.values(state.api.mutations).some(
    ({ endpointName, status }) =>
      ['changePassword', 'deleteMe'].includes(endpointName) && status === 'pending',
  );

/** The server has turned the token away with this failure. */
export const tokenRefused = (failure) => (dispatch, getState) => {
  if (isEndingToken(getState())) return;
  const lostReply = failure.status === 401 && selectSession(getState()).lostReply;
  if (lostReply === 'deletion') return void dispatch(accountDeleted());
  const farewell = lostReply === 'password' ? { code: 'password_changed' } : failure;
  dispatch(signedOut({ farewell, keepsWork: true }));
};
