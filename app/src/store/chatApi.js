import { api, pagedList, tripTags } from './api';

// A thread is named by `{requestId, driverId}`.
const pathOf = (part, { requestId, driverId }) =>
  `/requests/${encodeURIComponent(requestId)}/${part}/${encodeURIComponent(driverId)}`;

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    thread: build.query({
      query: (thread) => pathOf('threads', thread),
      providesTags: (_reply, _error, { requestId }) => [{ type: 'Trip', id: requestId }],
    }),
    messages: pagedList(build, (thread) => ({ url: pathOf('messages', thread) }), {
      providesTags: ['Messages'],
    }),
    markRead: build.mutation({
      query: (thread) => ({ url: `${pathOf('threads', thread)}/read`, method: 'post' }),
      invalidatesTags: (_reply, error, { requestId }) => (error ? [] : tripTags(requestId)),
    }),
  }),
});

/** Puts a message into its thread's history, so that a long one need not be read again. */
export const addMessage = (message) => (dispatch) => {
  const thread = { requestId: message.requestId, driverId: message.driverId };
  const add = () =>
    dispatch(
      chatApi.util.updateQueryData('messages', thread, ({ pages }) => {
        const known = pages.some(({ items }) => items.some(({ id }) => id === message.id));
        if (!known) pages[0].items.unshift(message);
      }),
    );
  add();
  // A reply that is on its way replaces the history, and may have been read before this message.
  dispatch(chatApi.util.getRunningQueryThunk('messages', thread))?.then(add);
};

export const { useThreadQuery, useMessagesInfiniteQuery, useMarkReadMutation } = chatApi;
