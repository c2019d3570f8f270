import { api, pagedList, tripTags } from './api';

// A refusal means that the trip has moved on, so it is read again after failures too.
const refreshesTrip = (_reply, error, { requestId }) =>
  !error || error.status ? tripTags(requestId) : [];

/** Takes `{requestId, quoteId, ...body}`. */
const quoteMove = (build, move, repeatable = false) =>
  build.mutation({
    query: ({ requestId, quoteId, ...data }) => ({
      url: `/quotes/${quoteId}/${move}`,
      method: 'post',
      data,
      repeatable,
    }),
    invalidatesTags: refreshesTrip,
  });

export const tripsApi = api.injectEndpoints({
  endpoints: (build) => ({
    reach: build.query({
      query: (data) => ({ url: '/requests/reach', method: 'post', data, repeatable: true }),
      providesTags: ['Reach'],
    }),
    sendRequest: build.mutation({
      query: (data) => ({ url: '/requests', method: 'post', data, repeatable: true }),
      invalidatesTags: ['TripList', 'Reach'],
    }),
    requests: pagedList(build, (params) => ({ url: '/requests', params }), {
      providesTags: ['TripList'],
    }),
    request: build.query({
      query: (id) => `/requests/${encodeURIComponent(id)}`,
      providesTags: (_reply, _error, id) => [{ type: 'Trip', id }],
    }),
    cancelRequest: build.mutation({
      query: ({ requestId }) => ({ url: `/requests/${requestId}/cancel`, method: 'post' }),
      invalidatesTags: refreshesTrip,
    }),
    acceptQuote: quoteMove(build, 'accept', true),
    reviewQuote: quoteMove(build, 'review'),

    offers: pagedList(build, (filter) => ({ url: '/offers', params: { filter } }), {
      providesTags: ['TripList'],
    }),
    offer: build.query({
      query: (id) => `/offers/${encodeURIComponent(id)}`,
      providesTags: (_reply, _error, id) => [{ type: 'Trip', id }],
    }),
    saveQuote: build.mutation({
      query: ({ requestId, ...data }) => ({
        url: `/offers/${requestId}/quote`,
        method: 'put',
        data,
      }),
      invalidatesTags: refreshesTrip,
    }),
    withdrawQuote: quoteMove(build, 'withdraw'),
    declineQuote: quoteMove(build, 'decline'),
    confirmQuote: quoteMove(build, 'confirm', true),
  }),
});

export const {
  useReachQuery,
  useSendRequestMutation,
  useRequestsInfiniteQuery,
  useRequestQuery,
  useCancelRequestMutation,
  useAcceptQuoteMutation,
  useReviewQuoteMutation,
  useOffersInfiniteQuery,
  useOfferQuery,
  useSaveQuoteMutation,
  useWithdrawQuoteMutation,
  useDeclineQuoteMutation,
  useConfirmQuoteMutation,
} = tripsApi;
