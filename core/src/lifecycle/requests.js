import { DAY } from '../time.js';

export const REQUEST_STATUSES = ['open', 'booked', 'cancelled', 'expired', 'completed'];

/** `afterDeparture` marks the moves that time makes, that many milliseconds after departure. */
export const REQUEST_MOVES = {
  cancel: { actor: 'passenger', from: 'open', to: 'cancelled' },
  book: { actor: 'driver', from: 'open', to: 'booked' },
  expire: { actor: 'system', from: 'open', to: 'expired', afterDeparture: 0 },
  complete: { actor: 'system', from: 'booked', to: 'completed', afterDeparture: DAY },
};

/** The moves that time makes. */
export const TIMED_MOVES = Object.values(REQUEST_MOVES).filter((move) => 'afterDeparture' in move);

/** A request's true status at `now` (ms), whether or not the hourly job has stored it yet. */
export function requestStatusAt({ status, departAt }, now) {
  const move = TIMED_MOVES.find(({ from }) => from === status);
  return move && new Date(departAt).getTime() + move.afterDeparture <= now ? move.to : status;
}

export const isBooking = (status) => status === 'booked' || status === 'completed';

/** Why a request cannot be cancelled, as `{code, message}`, or null when it can. */
export function cancelRefusal(status) {
  if (status === REQUEST_MOVES.cancel.from) return null;
  return isBooking(status)
    ? { code: 'already_booked', message: 'This trip is booked. Agree any change with the driver' }
    : { code: 'request_closed', message: `This request is already ${status}` };
}
