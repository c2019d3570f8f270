import { createSlice } from '@reduxjs/toolkit';
import { newClientKey } from '../../services/keys';
import { emitToServer, isConnected, onServerEvent } from '../../services/realtime';
import { addMessage } from '../../store/chatApi';
import { selectUser } from '../../store/session';

const RETRY_MS = 3000;
/** Refusals that say nothing about the message itself, which so keeps its place in the queue. */
const PASSING_TROUBLE = ['too_many', 'unavailable', 'server_error', 'not_signed_in', 'suspended'];

/** Chat messages that the server does not hold yet, oldest first. A refused one has a code in `refusal`. */
export const unsent = createSlice({
  name: 'unsent',
  initialState: { messages: [] },
  reducers: {
    messageWritten: {
      prepare: (message) => ({ payload: { ...message, clientKey: newClientKey() } }),
      reducer(state, { payload }) {
        state.messages.push(payload);
      },
    },
    messageRefused(state, { payload: { clientKey, refusal } }) {
      // Another tab may have removed it meanwhile.
      const refused = state.messages.find((message) => message.clientKey === clientKey);
      if (refused) refused.refusal = refusal;
    },
    messageRemoved(state, { payload: clientKey }) {
      state.messages = state.messages.filter((message) => message.clientKey !== clientKey);
    },
  },
});

export const { messageWritten, messageRefused, messageRemoved } = unsent.actions;
export const selectUnsent = (state) => state.unsent.messages;

/**
 * Sends them one at a time, which keeps the order. A message is dropped from here only once it
 * is acknowledged, and its `clientKey` makes sending it again harmless.
 */
export function deliverUnsent({ dispatch, getState, subscribe }) {
  let sending = false;
  let stopped = false;
  let timer;

  function resume() {
    clearTimeout(timer);
    timer = null;
    sendNext();
  }

  async function sendNext() {
    if (sending || timer || !isConnected()) return;
    const message = selectUnsent(getState()).find(({ refusal }) => !refusal);
    if (!message) return;

    sending = true;
    const { id, error } = await emitToServer('message:send', message).catch(() => ({}));
    if (stopped) return;
    const { clientKey } = message;
    if (id) {
      const senderId = selectUser(getState()).id;
      dispatch(addMessage({ ...message, id, senderId, sentAt: new Date().toISOString() }));
      dispatch(messageRemoved(clientKey));
    } else if (error && !PASSING_TROUBLE.includes(error.code)) {
      dispatch(messageRefused({ clientKey, refusal: error.code }));
    } else {
      timer = setTimeout(resume, RETRY_MS);
    }
    sending = false;
    sendNext();
  }

  return [
    subscribe(sendNext),
    onServerEvent('connect', resume),
    () => {
      stopped = true;
      clearTimeout(timer);
    },
  ];
}
