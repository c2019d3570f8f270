import { DAY } from '../time.js';

export const REQUEST_STATUSES = ['open', 'booked', 'cancelled', 'expired', 'completed'];

const timed = (from, to, departure, afterDeparture = 0) => ({
  actor: 'system',
  from,
  to,
  departure,
  afterDeparture,
});

/**
 * Time makes a move `afterDeparture` milliseconds after the first of its `departure` fields that
 * is set. `holdUntil` is the next departure of a booking that is on hold.
 */
export const REQUEST_MOVES = {
  cancel: { actor: 'passenger', from: 'open', to: 'cancelled' },
  book: { actor: 'driver', from: 'open', to: 'booked' },
  release: { actor: 'warned party', from: 'booked', to: 'cancelled' },
  expire: timed('open', 'expired', ['departAt']),
  lapse: timed('booked', 'cancelled', ['holdUntil']),
  complete: timed('booked', 'completed', ['returnAt', 'departAt'], DAY),
};

/** The moves that time makes. Where two are due, the earlier in this list is made. */
export const TIMED_MOVES = Object.values(REQUEST_MOVES).filter((move) => move.departure);

/** What `requestStatusAt` reads of a stored request. */
export const STATUS_FIELDS = ['status', ...new Set(TIMED_MOVES.flatMap((move) => move.departure))];

function isDue({ from, departure, afterDeparture }, request, now) {
  const field = from === request.status && departure.find((name) => request[name]);
  return field && new Date(request[field]).getTime() + afterDeparture <= now;
}

/** A request's true status at `now` (ms), whether or not the hourly job has stored it yet. */
export const requestStatusAt = (request, now) =>
  TIMED_MOVES.find((move) => isDue(move, request, now))?.to ?? request.status;

export const isBooking = (status) => status === 'booked' || status === 'completed';

/**
 * Why a request cannot be cancelled or sent on, or null when it can. A refusal is `{code, reason}`:
 * the API's code, and the key of its sentence in `words/refusals.js`.
 */
export function cancelRefusal(status) {
  if (status === REQUEST_MOVES.cancel.from) return null;
  return isBooking(status)
    ? { code: 'already_booked', reason: 'booking_binds' }
    : { code: 'request_closed', reason: `already_${status}` };
}
