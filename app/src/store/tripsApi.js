import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isForeground } from '../services/network';
import { api, dispatchReply, pagedList, tripTags } from './api';
import { latestRow } from './patching';
import { isShown, listRead, markShown, offerRead, requestFromRow, requestRead } from './tripCache';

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

// News counts as seen, and is not mailed, only when someone can be looking at it.
const readingOf = (list) => (id) => ({
  url: `/${list}/${encodeURIComponent(id)}`,
  params: isShown(id) && isForeground() ? {} : { peek: 1 },
});

const updatesTripsOf = (endpoint) => (arg, lifecycle) => {
  const askedAt = Date.now();
  return dispatchReply((list) => listRead(endpoint, list, askedAt))(arg, lifecycle);
};

const OFFER_LISTS = {
  booked: { filter: 'booked', when: 'upcoming' },
  finished: { filter: 'booked', when: 'past' },
};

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
      onQueryStarted: updatesTripsOf('request'),
    }),
    request: build.query({
      query: readingOf('requests'),
      onQueryStarted: dispatchReply(requestRead),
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

    offers: pagedList(
      build,
      (filter) => ({ url: '/offers', params: OFFER_LISTS[filter] ?? { filter } }),
      {
        providesTags: ['TripList'],
        onQueryStarted: updatesTripsOf('offer'),
      },
    ),
    offer: build.query({
      query: readingOf('offers'),
      providesTags: (_reply, _error, id) => [{ type: 'Trip', id }],
      onQueryStarted: dispatchReply(offerRead),
    }),
    saveQuote: build.mutation({
      query: ({ requestId, ...data }) => ({
        url: `/offers/${requestId}/quote`,
        method: 'put',
        data,
      }),
      // The offer's own reply moves its row in the lists.
      invalidatesTags: (reply, error, arg) =>
        error ? refreshesTrip(reply, error, arg) : [{ type: 'Trip', id: arg.requestId }],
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

/** The query hook of one trip. Where the server is out of reach, a list's row stands in for it. */
function tripHook(endpoint, list, fromRow) {
  return function useTrip(id, options) {
    useEffect(() => (options?.skip ? undefined : markShown(id)), [id, options?.skip]);
    const query = tripsApi.endpoints[endpoint].useQuery(id, options);
    const isOutOfReach = !query.currentData && query.error && !query.error.status;
    const row = useSelector((state) => (isOutOfReach ? latestRow(state, list, id) : undefined));
    const data = useMemo(() => row && fromRow(row), [row]);
    return data ? { ...query, data, currentData: data } : query;
  };
}

export const useRequestQuery = tripHook('request', 'requests', requestFromRow);
export const useOfferQuery = tripHook('offer', 'offers', (row) => row);

export const {
  useReachQuery,
  useSendRequestMutation,
  useRequestsInfiniteQuery,
  useCancelRequestMutation,
  useAcceptQuoteMutation,
  useUnacceptQuoteMutation,
  useAddRecipientsMutation,
  useKeepRequestMutation,
  useReviewQuoteMutation,
  useOffersInfiniteQuery,
  useSaveQuoteMutation,
  useSkipOfferMutation,
  useUnskipOfferMutation,
  useKeepOfferMutation,
  useReleaseOfferMutation,
  useWithdrawQuoteMutation,
  useDeclineQuoteMutation,
  useConfirmQuoteMutation,
} = tripsApi;
