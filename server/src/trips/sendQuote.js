import { randomUUID } from 'node:crypto';
import { QUOTE_MOVES, quoteRefusal, requestStatusAt } from '#core';
import { ApiError, conflict, forbidden } from '../platform/errors.js';
import { refuseIf } from './refusals.js';
import { announceNewQuote, announceQuote } from './events.js';
import { findOffer } from './offers.js';
import { storeQuote } from './storeQuote.js';
import { showQuote } from './views.js';

/** Finds out which rule stopped a quote, and throws it. */
async function explainRefusal(db, driver, { requestId, vehicleId, now }) {
  const offer = await findOffer(db, driver, requestId);
  const quoteStatus = offer.ownStatus;
  const move = QUOTE_MOVES.edit.from.includes(quoteStatus) ? 'edit' : 'send';
  refuseIf(quoteRefusal(move, { requestStatus: requestStatusAt(offer, now), quoteStatus }));

  const profile = await db
    .selectFrom('driverProfiles')
    .leftJoin('vehicles', (join) =>
      join.onRef('driverId', '=', 'userId').on('vehicles.id', '=', vehicleId),
    )
    .select(['status', 'vehicles.id as vehicleId'])
    .where('userId', '=', driver.id)
    .executeTakeFirst();
  if (profile?.status !== 'approved') throw forbidden('Only approved drivers can send quotes');
  if (!profile.vehicleId) {
    const message = 'Choose a vehicle from your fleet';
    throw new ApiError(404, 'not_found', message, { vehicleId: message });
  }
  throw conflict('wrong_state', 'This request has just changed. Try again');
}

/** Sends a driver's quote, edits it, or sends a withdrawn one again. */
export async function sendQuote(context, driver, requestId, body) {
  const { db, clock } = context;
  const values = {
    ...body,
    tollsIncluded: Number(body.tollsIncluded),
    id: randomUUID(),
    requestId,
    driverId: driver.id,
    now: clock.now(),
  };
  const quote = await storeQuote(db, values);
  if (!quote) return explainRefusal(db, driver, values);

  const { passengerId, type, fromName, toName, durationHours } = quote;
  const request = {
    id: requestId,
    status: 'open',
    passengerId,
    type,
    fromName,
    toName,
    durationHours,
  };
  quote.driverName = driver.displayName;
  const announce = quote.version === quote.sentVersion ? announceNewQuote : announceQuote;
  announce(context, db, request, quote);
  return showQuote(quote, requestId, request.status);
}
