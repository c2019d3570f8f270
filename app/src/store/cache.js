import { api } from './api';

const KEPT_REPLIES = 60;

const latestReplies = (state) =>
  Object.entries(state.api.queries)
    .filter(([, entry]) => entry.data !== undefined && entry.endpointName !== 'reach')
    .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)
    .slice(0, KEPT_REPLIES);

/** The replies to store for a start without a connection, also those whose last refetch failed. */
export const storableCache = (state) =>
  Object.fromEntries(
    latestReplies(state).map(([key, { error, ...entry }]) => [
      key,
      { ...entry, status: 'fulfilled' },
    ]),
  );

/**
 * RTK Query drops a stale reply that no screen shows. The latest ones are kept instead, to be shown
 * offline; every screen refetches when it opens.
 */
export const keepLatestReplies = (store) => (next) => (action) => {
  const isKept =
    api.internalActions.removeQueryResult.match(action) &&
    latestReplies(store.getState()).some(([key]) => key === action.payload.queryCacheKey);
  return isKept ? action : next(action);
};
