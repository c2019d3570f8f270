import { createSlice } from '@reduxjs/toolkit';
import { callServer } from '../services/http';
import { selectToken, signedOut } from './session';

const RETRY_MS = 5000;

/** The tokens of people who signed out, until the server has heard of it. */
export const tokensToEnd = createSlice({
  name: 'tokensToEnd',
  initialState: { tokens: [] },
  reducers: {
    tokenEnded(state, { payload }) {
      state.tokens = state.tokens.filter((token) => token !== payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload: { tokenToEnd } }) => {
      if (tokenToEnd) state.tokens.push(tokenToEnd);
    }),
});

/** Clears this device at once, whatever the connection. */
export const signOut = () => (dispatch, getState) =>
  void dispatch(signedOut({ tokenToEnd: selectToken(getState()) }));

/** Ends each of those tokens when the server can be reached. Returns a function that stops. */
export function endTokens({ dispatch, getState, subscribe }) {
  let busy = false;
  let stopped = false;
  let timer;

  async function endNext() {
    const [token] = getState().tokensToEnd.tokens;
    if (!token || busy) return;
    busy = true;
    const { error } = await callServer({ url: '/auth/logout', method: 'post', token });
    if (stopped) return;
    // A suspended account's tokens end when it is restored.
    const ended = !error || error.status === 401 || error.code === 'suspended';
    if (ended) dispatch(tokensToEnd.actions.tokenEnded(token));
    timer = setTimeout(resume, ended ? 0 : RETRY_MS);
  }

  function resume() {
    busy = false;
    endNext();
  }

  const unsubscribe = subscribe(endNext);
  return () => {
    stopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
