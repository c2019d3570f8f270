import { t } from '@lingui/core/macro';
import { createApi } from '@reduxjs/toolkit/query/react';
import { callServer } from '../services/http';
import { isForeground } from '../services/network';
import { restored, selectOnline, serverAnswered } from './device';
import { selectToken, tokenRefused } from './session';

/** A call is a path, or the options of `callServer`, or of the function that it names in `send`. */
async function baseQuery(call, { dispatch, getState }) {
  const token = selectToken(getState());
  const { send = callServer, ...options } = typeof call === 'string' ? { url: call } : call;
  const result = await send({ ...options, token });
  const { error } = result;
  const answered = !error || Boolean(error.status);
  if (answered !== getState().device.answered) dispatch(serverAnswered(answered));
  if (!error) return result;
  if (!selectOnline(getState())) return { error: { code: 'offline', message: t`You are offline` } };

  const tokenEnded = token && (error.status === 401 || error.code === 'suspended');
  if (tokenEnded && token === selectToken(getState())) dispatch(tokenRefused(error));
  return result;
}

/** `Trip` has a request's id, and marks both its passenger's and its drivers' view of it. */
export const TAGS = [
  'Me',
  'Activity',
  'TripList',
  'Trip',
  'Reach',
  'Driver',
  'OwnDriver',
  'Favourites',
  'Messages',
  'Admin',
  'SavedPlaces',
];

export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: (action) =>
    restored.match(action) && action.payload.cache
      ? { queries: action.payload.cache, mutations: {}, provided: { tags: {}, keys: {} } }
      : undefined,
  endpoints: () => ({}),
});

/** Everything that can change when something happens to one request. */
export const tripTags = (requestId) => ['Activity', 'TripList', { type: 'Trip', id: requestId }];

/** A call that reads `url`. News counts as seen, and is not mailed, only when someone can be looking. */
export const reading = (url, onScreen = true) => ({
  url,
  params: onScreen && isForeground() ? {} : { peek: 1 },
});

/** The endpoint for a list route. `callFor` turns the hook's argument into `{url, params?}`. */
export const pagedList = (build, callFor, options) =>
  build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor ?? undefined,
    },
    query({ queryArg, pageParam }) {
      const { url, params } = callFor(queryArg);
      return { url, params: { ...params, cursor: pageParam || undefined } };
    },
    ...options,
  });

/** An `onQueryStarted` that dispatches a successful reply through an action creator. */
export const dispatchReply =
  (actionFor) =>
  (_arg, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(actionFor(data)),
      () => {}, // The hook that made the call has the failure.
    );
