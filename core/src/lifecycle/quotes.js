import { isBooking } from './requests.js';

export const QUOTE_STATUSES = ['sent', 'accepted', 'booked', 'rejected', 'declined', 'withdrawn'];
export const LIVE_QUOTE_STATUSES = ['sent', 'accepted'];

/** `null` in `from` stands for no quote yet. People move quotes only while the request is open. */
export const QUOTE_MOVES = {
  send: { actor: 'driver', from: [null, 'withdrawn'], to: 'sent' },
  edit: { actor: 'driver', from: ['sent'], to: 'sent' },
  withdraw: { actor: 'driver', from: ['sent'], to: 'withdrawn' },
  accept: { actor: 'passenger', from: ['sent'], to: 'accepted' },
  decline: { actor: 'driver', from: ['accepted'], to: 'declined' },
  confirm: { actor: 'driver', from: ['accepted'], to: 'booked' },
  reject: { actor: 'system', from: LIVE_QUOTE_STATUSES, to: 'rejected' },
};

const BOOKED_BY_ANOTHER = 'Already booked by another driver';

const WHY_NOT = {
  none: 'There is no quote yet',
  sent: 'The passenger has not accepted this quote yet',
  accepted: 'This quote is already accepted',
  booked: 'This quote is booked. Agree any change directly',
  rejected: 'This quote is no longer valid',
  declined: 'This quote was declined, which is final',
  withdrawn: 'This quote was withdrawn',
};

export const isLiveQuote = (status) => LIVE_QUOTE_STATUSES.includes(status);

/** A quote's true status: a live one is rejected from the moment that its request closes. */
export const quoteStatusUnder = (requestStatus, status) =>
  requestStatus !== 'open' && isLiveQuote(status) ? QUOTE_MOVES.reject.to : status;

/** Why a person's move is not possible, as `{code, message}`, or null when it is. */
export function quoteRefusal(moveName, { requestStatus, quoteStatus = null }) {
  const { actor, from } = QUOTE_MOVES[moveName];
  if (isBooking(requestStatus) && quoteStatus !== 'booked') {
    const message = actor === 'driver' ? BOOKED_BY_ANOTHER : 'This trip is already booked';
    return { code: 'already_booked', message };
  }
  if (requestStatus === 'cancelled') {
    return { code: 'request_closed', message: 'This request was cancelled' };
  }
  if (requestStatus === 'expired') {
    return { code: 'request_closed', message: 'This request has expired' };
  }
  if (from.includes(quoteStatus)) return null;
  return { code: 'wrong_state', message: WHY_NOT[quoteStatus ?? 'none'] };
}

export const OFFER_STAGES = ['open', 'quoted', 'accepted', 'booked', 'closed'];

/** Where a request stands for one of its drivers; a closed one comes with the reason. */
export function offerStanding(state) {
  const stage = { sent: 'quoted', accepted: 'accepted', booked: 'booked' }[
    quoteStatusUnder(state.requestStatus, state.quoteStatus)
  ];
  if (stage) return { stage, closedReason: null };
  const refusal = quoteRefusal('send', state);
  return { stage: refusal ? 'closed' : 'open', closedReason: refusal?.message ?? null };
}
