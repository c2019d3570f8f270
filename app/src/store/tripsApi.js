import { api, dispatchReply, pagedList, tripTags } from './api';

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

/** Takes `{requestId, ...body}`. Each of these may be repeated. */
const tripMove = (build, list, move, method = 'post') =>
  build.mutation({
    query: ({ requestId, ...data }) => ({
      url: `/${list}/${requestId}/${move}`,
      method,
      ...(method === 'post' && { data }),
      repeatable: true,
    }),
    invalidatesTags: refreshesTrip,
  });

/** The first reading of an offer marks it as seen, which the lists and the badge must follow. */
function refreshUnreadMarks(id, lifecycle) {
  if (lifecycle.getCacheEntry().data) return;
  dispatchReply(() => api.util.invalidateTags(['Activity', 'TripList']))(id, lifecycle);
}

/** The editor shows the quote as sent at once, so Send cannot be pressed a second time. */
const showSavedQuote = (quote) =>
  api.util.updateQueryData('offer', quote.requestId, (offer) => {
    if (offer.quote?.version >= quote.version) return;
    Object.assign(offer, { quote, stage: 'quoted' });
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
    unacceptQuote: quoteMove(build, 'unaccept'),
    addRecipients: tripMove(build, 'requests', 'recipients'),
    keepRequest: tripMove(build, 'requests', 'keep'),
    reviewQuote: quoteMove(build, 'review'),

    offers: pagedList(build, (filter) => ({ url: '/offers', params: { filter } }), {
      providesTags: ['TripList'],
    }),
    offer: build.query({
      query: (id) => `/offers/${encodeURIComponent(id)}`,
      providesTags: (_reply, _error, id) => [{ type: 'Trip', id }],
      onQueryStarted: refreshUnreadMarks,
    }),
    saveQuote: build.mutation({
      query: ({ requestId, ...data }) => ({
        url: `/offers/${requestId}/quote`,
        method: 'put',
        data,
      }),
      invalidatesTags: refreshesTrip,
      onQueryStarted: dispatchReply(showSavedQuote),
    }),
    skipOffer: tripMove(build, 'offers', 'skip'),
    unskipOffer: tripMove(build, 'offers', 'skip', 'delete'),
    keepOffer: tripMove(build, 'offers', 'keep'),
    releaseOffer: tripMove(build, 'offers', 'release'),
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
  useUnacceptQuoteMutation,
  useAddRecipientsMutation,
  useKeepRequestMutation,
  useReviewQuoteMutation,
  useOffersInfiniteQuery,
  useOfferQuery,
  useSaveQuoteMutation,
  useSkipOfferMutation,
  useUnskipOfferMutation,
  useKeepOfferMutation,
  useReleaseOfferMutation,
  useWithdrawQuoteMutation,
  useDeclineQuoteMutation,
  useConfirmQuoteMutation,
} = tripsApi;
