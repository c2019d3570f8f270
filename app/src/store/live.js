import { recheckOnline, watchForeground, watchOnline } from '../services/network';
import { onServerEvent, stayConnected } from '../services/realtime';
import { accountApi } from './accountApi';
import { api, TAGS, tripTags } from './api';
import { addMessage } from './chatApi';
import { linkChanged } from './device';
import { selectUser } from './session';
import { tripsApi } from './tripsApi';

const refresh = api.util.invalidateTags;

/** A new request is put straight into the lists, so that its thousand drivers need not refetch. */
const addOffer = (offer) => (dispatch, getState) => {
  const lists = tripsApi.util
    .selectCachedArgsForQuery(getState(), 'offers')
    .filter((filter) => !filter || filter === 'open');
  // A reply that is on its way may have been read before the request was sent, or after.
  if (dispatch(api.util.getRunningQueriesThunk()).length > 0) {
    dispatch(refresh(tripTags(offer.id)));
    return;
  }
  for (const filter of lists) {
    dispatch(
      tripsApi.util.updateQueryData('offers', filter, ({ pages }) => {
        const known = pages.some(({ items }) => items.some(({ id }) => id === offer.id));
        if (!known) pages[0].items.unshift(offer);
      }),
    );
  }
  dispatch(
    accountApi.util.updateQueryData('activity', undefined, (activity) => {
      activity.unseenOffers += 1;
    }),
  );
};

// Most events only mark data as stale, so one that comes late can do no harm.
const refreshTrip = ({ requestId }) => refresh(tripTags(requestId));

const receiveMessage = (message) => (dispatch, getState) => {
  dispatch(addMessage(message));
  if (message.senderId !== selectUser(getState()).id) dispatch(refreshTrip(message));
};

const ACTIONS = {
  'offer:new': addOffer,
  'quote:new': refreshTrip,
  'quote:update': refreshTrip,
  'request:update': refreshTrip,
  'message:new': receiveMessage,
  'driver:update': () => refresh(['OwnDriver']),
  connect: () => refresh(TAGS),
};

/** Keeps the cache fresh while a user with a role is signed in. */
export function followServer({ dispatch }, token) {
  return [
    ...Object.entries(ACTIONS).map(([name, actionFor]) =>
      onServerEvent(name, (payload) => dispatch(actionFor(payload))),
    ),
    onServerEvent('disconnect', recheckOnline),
    watchForeground(() => dispatch(refresh(TAGS))),
    // Reading the account again shows whether the token has ended, and why.
    stayConnected(token, () => dispatch(refresh(['Me']))),
  ];
}

export const followConnection = ({ dispatch, getState }) =>
  watchOnline((linked) => {
    if (linked === getState().device.linked) return;
    dispatch(linkChanged(linked));
    if (linked) dispatch(refresh(TAGS));
  });
