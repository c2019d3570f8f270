import { isBooking } from './requests.js';

export const QUOTE_STATUSES = ['sent', 'accepted', 'booked', 'rejected', 'declined', 'withdrawn'];
export const LIVE_QUOTE_STATUSES = ['sent', 'accepted'];

/**
 * `null` in `from` stands for no quote yet. People move quotes only while the request is open, when
 * a rejected quote is one whose driver was suspended or lost their approval. `papers` follows a
 * paper that stops being valid for the trip.
 */
export const QUOTE_MOVES = {
  send: { actor: 'driver', from: [null, 'withdrawn', 'rejected'], to: 'sent' },
  edit: { actor: 'driver', from: ['sent'], to: 'sent' },
  withdraw: { actor: 'driver', from: ['sent'], to: 'withdrawn' },
  accept: { actor: 'passenger', from: ['sent'], to: 'accepted' },
  unaccept: { actor: 'passenger', from: ['accepted'], to: 'sent' },
  decline: { actor: 'driver', from: ['accepted'], to: 'declined' },
  confirm: { actor: 'driver', from: ['accepted'], to: 'booked' },
  papers: { actor: 'system', from: LIVE_QUOTE_STATUSES, to: 'sent' },
  reject: { actor: 'system', from: [...LIVE_QUOTE_STATUSES, 'booked'], to: 'rejected' },
};

export const isLiveQuote = (status) => LIVE_QUOTE_STATUSES.includes(status);

/** A quote's true status: it is rejected from the moment that its request closes without it. */
export function quoteStatusUnder(requestStatus, status) {
  const released = requestStatus === 'cancelled' && status === 'booked';
  const lost = requestStatus !== 'open' && isLiveQuote(status);
  return released || lost ? QUOTE_MOVES.reject.to : status;
}

/** Why a person's move is not possible, as `{code, reason}`, or null when it is. */
export function quoteRefusal(moveName, { requestStatus, quoteStatus = null }) {
  const { actor, from } = QUOTE_MOVES[moveName];
  if (isBooking(requestStatus) && quoteStatus !== 'booked') {
    const reason = actor === 'driver' ? 'booked_by_another' : 'trip_booked';
    return { code: 'already_booked', reason };
  }
  if (requestStatus === 'cancelled' || requestStatus === 'expired') {
    return { code: 'request_closed', reason: requestStatus };
  }
  if (from.includes(quoteStatus)) return null;
  if (moveName === 'unaccept' && quoteStatus === 'booked') {
    return { code: 'already_booked', reason: 'booking_binds' };
  }
  return { code: 'wrong_state', reason: quoteStatus ? `quote_${quoteStatus}` : 'no_quote' };
}

/**
 * What a driver's terms do, as `{move}`, or why they cannot be sent, as `{refusal}`. Beside the two
 * statuses it takes whether the driver is `approved`, and whether the vehicle is their own.
 */
export function quotingOutcome({ approved, ownsVehicle, ...state }) {
  const move = QUOTE_MOVES.edit.from.includes(state.quoteStatus) ? 'edit' : 'send';
  const refusal =
    quoteRefusal(move, state) ??
    (approved ? null : { code: 'forbidden', reason: 'not_approved' }) ??
    (ownsVehicle ? null : { code: 'not_found', reason: 'unknown_vehicle' });
  return refusal ? { refusal } : { move };
}

/** Why a driver cannot ask for payment in advance on a quote, or null when they can. */
export function payNowRefusal({ payLater, paypalSetUp, hasPaypalId }) {
  if (payLater) return { code: 'pay_later_promised', reason: 'pay_later_promised' };
  if (!paypalSetUp) return { code: 'pay_now_unavailable', reason: 'no_paypal' };
  return hasPaypalId ? null : { code: 'no_paypal_id', reason: 'no_paypal_id' };
}

export const CLOSED_CODES = [
  'booked_by_another',
  'cancelled',
  'expired',
  'released',
  'driver_unavailable',
  'quote_declined',
];

/** Why a quote was rejected, or null for any other. `confirmed` says that it was once booked. */
export function rejectionCode({ requestStatus, quoteStatus, confirmed }) {
  if (quoteStatusUnder(requestStatus, quoteStatus) !== 'rejected') return null;
  if (confirmed) return 'released';
  return quoteRefusal('send', { requestStatus })?.reason ?? 'driver_unavailable';
}

export const OFFER_STAGES = ['open', 'quoted', 'accepted', 'booked', 'closed'];
const STAGE_OF_QUOTE = { sent: 'quoted', accepted: 'accepted', booked: 'booked' };

/** A request's `stage` for one of its drivers. A closed one comes with its `closedCode`. */
export function offerStage({ approved = true, ...state }) {
  const stage = STAGE_OF_QUOTE[quoteStatusUnder(state.requestStatus, state.quoteStatus)];
  if (stage) return { stage, closedCode: null };
  const refusal = quoteRefusal('send', state);
  const closedCode = refusal || !approved ? (rejectionCode(state) ?? refusal?.reason) : null;
  return closedCode ? { stage: 'closed', closedCode } : { stage: 'open', closedCode: null };
}
