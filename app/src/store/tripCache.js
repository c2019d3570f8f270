// A trip is cached alone and as a row of lists. These keep its copies in agreement.
import { isBooking, quoteStatusUnder } from '@private-driver/core/lifecycle';
import { api } from './api';
import { addToCount, latestRow, patchLists, patchReply, placeRow, rowIn } from './patching';

/** The driver's lists are named by a stage, apart from `finished`, which has past bookings. */
function isListedUnder(filter, { stage, status, skipped }) {
  if (stage === 'booked' && filter) return filter === (status === 'booked' ? 'booked' : 'finished');
  return !filter || (filter === stage && !(skipped && stage === 'open'));
}

const listOffer = (offer) =>
  patchLists('offers', (pages, filter) => placeRow(pages, offer, isListedUnder(filter, offer)));

export const patchRequest = (id, changes) => (dispatch) => {
  dispatch(patchReply('request', id, (request) => Object.assign(request, changes)));
  dispatch(patchLists('requests', (pages) => Object.assign(rowIn(pages, id) ?? {}, changes)));
};

export const offerArrived = (offer) => (dispatch, getState) => {
  if (latestRow(getState(), 'offers', offer.id)) return;
  dispatch(listOffer(offer));
  dispatch(addToCount('unseenOffers', 1));
};

/** `changesTo(offer)` gives the fields that change. The offer then moves to the lists of its stage. */
export const patchOffer = (id, changesTo) => (dispatch, getState) => {
  dispatch(patchReply('offer', id, (offer) => Object.assign(offer, changesTo(offer))));
  const row = latestRow(getState(), 'offers', id);
  if (row) dispatch(listOffer({ ...row, ...changesTo(row) }));
};

/** The editor shows the quote as sent at once, so Send cannot be pressed a second time. */
export const quoteSaved = (quote) =>
  patchOffer(quote.requestId, (offer) =>
    offer.quote?.version >= quote.version ? {} : { quote, stage: 'quoted', skipped: false },
  );

export const offerRead = (offer) => (dispatch, getState) => {
  const row = latestRow(getState(), 'offers', offer.id);
  if (!row) {
    dispatch(api.util.invalidateTags(['Activity']));
    return;
  }
  dispatch(listOffer(offer));
  // The first reading marks it as seen.
  if (offer.seenAt && !row.seenAt && isListedUnder('open', row))
    dispatch(addToCount('unseenOffers', -1));
};

export const requestRead = ({ quotes, review, ...row }) =>
  patchLists('requests', (pages) => Object.assign(rowIn(pages, row.id) ?? {}, row));

function takeRequestRow(request, row) {
  const { status, bookedQuote } = row;
  const others = request.quotes.filter(({ id }) => id !== bookedQuote?.id);
  for (const quote of others) quote.status = quoteStatusUnder(status, quote.status);
  Object.assign(request, row, { quotes: bookedQuote ? [...others, bookedQuote] : others });
}

const TAKE_ROW = { request: takeRequestRow, offer: Object.assign };

/** Brings what was read of each trip before `askedAt` up to the rows of a list. */
export const listRead =
  (endpoint, { pages }, askedAt) =>
  (dispatch, getState) => {
    const rows = new Map(pages.flatMap(({ items }) => items).map((row) => [row.id, row]));
    for (const entry of Object.values(getState().api.queries)) {
      const row = entry.endpointName === endpoint && rows.get(entry.originalArgs);
      // A screen that shows the trip reads it itself, and would be half changed by a row.
      if (!row || !(entry.fulfilledTimeStamp < askedAt) || isShown(row.id)) continue;
      dispatch(
        api.util.updateQueryData(endpoint, row.id, (trip) => void TAKE_ROW[endpoint](trip, row)),
      );
    }
  };

/** What a row tells of a request, where that is all there is to show: a booking, or no quotes. */
export function requestFromRow(row) {
  if (!isBooking(row.status) && row.quoteCount) return undefined;
  return { seenCount: 0, review: null, ...row, quotes: row.bookedQuote ? [row.bookedQuote] : [] };
}

const shown = [];

/** Whether a screen holds this trip. */
export const isShown = (id) => shown.includes(id);

/** Notes that a screen holds this trip, until the returned function is called. */
export function markShown(id) {
  shown.push(id);
  return () => void shown.splice(shown.indexOf(id), 1);
}
