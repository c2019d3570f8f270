// What each event does to the cache. Each is `(payload, {dispatch, reread, user})`.
import { closedOffer } from '@private-driver/core/lifecycle';
import { addMessage } from '../chatApi';
import { addToCount } from '../patching';
import { offerArrived, patchOffer, patchRequest, quoteSaved } from '../tripCache';

const tripMoved = ({ requestId }, { reread }) => reread.soon(requestId, 'TripList', 'Activity');

// An offer's own reply moves its row, and a request that was lost changes no other row.
const offerClosed = ({ requestId }, { reread }) => reread.soon(requestId, 'Activity');

function quoteMoved(quote, tools) {
  // The request's own reply brings its row up to date, and no badge counts a passenger's quotes.
  if (tools.user.role !== 'driver') return tools.reread.soon(quote.requestId);
  const isLost = quote.status === 'rejected' && quote.closedCode !== 'released';
  return (isLost ? offerClosed : tripMoved)(quote, tools);
}

function statusChanged(event, tools) {
  const { requestId, status, closedCode, involved = true, unseen } = event;
  // A driver whose booking is made or released hears of the quote too.
  const closesOffer = tools.user.role === 'driver' && status !== 'completed';
  if (involved) return (closesOffer ? offerClosed : tripMoved)(event, tools);
  tools.dispatch(patchOffer(requestId, (offer) => closedOffer(offer, { status, closedCode })));
  if (unseen) tools.dispatch(addToCount('unseenOffers', -1));
}

function offerAnswered({ requestId, quote, skipped }, { dispatch, reread }) {
  if (quote) return dispatch(quoteSaved(quote));
  dispatch(patchOffer(requestId, () => ({ skipped })));
  reread.soon(null, 'Activity');
}

const REQUEST_CHANGES = {
  status: statusChanged,
  seen: ({ requestId, seenCount }, { dispatch }) =>
    dispatch(patchRequest(requestId, { seenCount })),
  recipients: ({ requestId, recipientCount, addedCount }, { dispatch }) =>
    dispatch(patchRequest(requestId, { recipientCount, addedCount })),
};

export const REACTIONS = {
  'offer:new': (offer, { dispatch }) => dispatch(offerArrived(offer)),
  'offer:update': offerAnswered,
  'quote:new': quoteMoved,
  'quote:update': quoteMoved,
  'request:update': (event, tools) => (REQUEST_CHANGES[event.change] ?? tripMoved)(event, tools),
  'message:new'(message, { dispatch, reread, user }) {
    dispatch(addMessage(message));
    if (message.senderId !== user.id) reread.soon(message.requestId, 'Activity');
  },
  'driver:update': (_event, { reread, user }) =>
    user.role === 'driver'
      ? reread.soon(null, 'OwnDriver', 'TripList', 'Activity')
      : reread.soon(null, 'Favourites', 'Driver', 'Reach'),
};
