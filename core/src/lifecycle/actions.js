import { holdRefusal } from './holds.js';
import { QUOTE_MOVES, quoteRefusal } from './quotes.js';
import { cancelRefusal, isBooking } from './requests.js';

const isOwed = (payment) => ['pending', 'failed'].includes(payment?.status) && !payment.processing;

const OWN_ACTIONS = {
  passenger: ({ status, onHold, payment, review }) => ({
    cancel: !cancelRefusal(status),
    addRecipients: !cancelRefusal(status),
    pay: isBooking(status) && !onHold && isOwed(payment),
    review: status === 'completed' && !review,
  }),
  driver: ({ stage, skipped }) => ({
    skip: stage === 'open' && !skipped,
    unskip: stage === 'open' && Boolean(skipped),
  }),
};

/**
 * The buttons of a request or an offer, as `{name: boolean}`: the role's own, `keep`, `release`, and
 * each of `QUOTE_MOVES` for `quote`, which for a driver is the offer's own.
 */
export function actionsOf(role, trip, quote = trip.quote) {
  const state = { requestStatus: trip.status, quoteStatus: quote?.status };
  const allowed = ([name, { actor }]) => [
    name,
    actor === role && trip.stage !== 'closed' && !quoteRefusal(name, state),
  ];
  return {
    ...Object.fromEntries(Object.entries(QUOTE_MOVES).map(allowed)),
    ...OWN_ACTIONS[role](trip),
    keep: !holdRefusal('keep', role, trip),
    release: !holdRefusal('release', role, trip),
  };
}
