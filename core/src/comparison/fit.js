import { PUBLIC_DOCUMENTS } from '../papers.js';
import { vehicleFits } from '../trip.js';

/** The seats and bag spaces of all of a quote's vehicles together. */
export const quoteRoom = ({ vehicle, vehicleCount = 1 }) => ({
  seats: vehicle.seats * vehicleCount,
  luggage: vehicle.luggage * vehicleCount,
});

export const quoteFits = (quote, trip) =>
  vehicleFits(quoteRoom(quote), trip) && quote.childSeats >= trip.childSeats;

/** Each way in which a quote is too small for the party, as `{code, values: {count}}`. */
export function quoteShortfalls(quote, trip) {
  const { seats, luggage } = quoteRoom(quote);
  return Object.entries({
    seats: trip.passengers - seats,
    bags: trip.luggage - luggage,
    child_seats: trip.childSeats - quote.childSeats,
  })
    .filter(([, count]) => count > 0)
    .map(([code, count]) => ({ code, values: { count } }));
}

/** Each paper that does not hold on the day of travel, as `{code, values: {type}}`. */
export const paperFaults = ({ papers }) =>
  PUBLIC_DOCUMENTS.filter((type) => papers[type] !== 'valid').map((type) => ({
    code: papers[type],
    values: { type },
  }));

export const papersValid = (quote) => paperFaults(quote).length === 0;

/**
 * When the passenger pays: 'after' the trip, in 'advance', or, while the driver has promised nothing
 * and has yet to choose, 'either' where payment in advance can be asked and otherwise null.
 */
export function paymentTime({ paymentMode, payLater, payNow }) {
  if (paymentMode === 'pay_now') return 'advance';
  if (payLater || paymentMode) return 'after';
  return payNow ? 'either' : null;
}
