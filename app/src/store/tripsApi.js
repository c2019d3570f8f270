import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { api, dispatchReply, pagedList, reading, tripTags } from './api';
import { latestRow } from './patching';
import {
  isShown,
  listRead,
  markShown,
  offerRead,
  quoteSaved,
  requestFromRow,
  requestRead,
} from './tripCache';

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

const readingOf = (list) => (id) => reading(`/${list}/${encodeURIComponent(id)}`, isShown(id));

const updatesTripsOf = (endpoint) => (arg, lifecycle) => {
  const askedAt = Date.now();
  return dispatchReply((list) => listRead(endpoint, list, askedAt))(arg, lifecycle);
};

const OFFER_LISTS = {
  booked: { filter: 'booked', when: 'upcoming' },
  finished: { filter: 'booked', when: 'past' },
};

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
      invalidatesTags: (reply, error, arg) =>
        error ? refreshesTrip(reply, error, arg) : [{ type: 'Trip', id: arg.requestId }],
      onQueryStarted: dispatchReply(quoteSaved),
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
