import { randomUUID } from 'node:crypto';
import { phrase, requestStatusAt } from '#core';
import { lockUser } from '../accounts/index.js';
import { transact } from '../platform/database/index.js';
import { conflict, notFound } from '../platform/errors.js';
import { runHooks } from '../platform/hooks.js';
import { reviewOf } from './reviews.js';

/** Stores a `reviewBody` for a completed trip, and counts it in the driver's rating. */
export const addReview = ({ db, clock, hooks }, user, quoteId, { stars, text }) =>
  transact(db, async (trx) => {
    await lockUser(trx, user.id);
    const trip = await trx
      .selectFrom('quotes')
      .innerJoin('requests', 'requests.id', 'quotes.requestId')
      .selectAll('requests')
      .select('quotes.driverId')
      .where('quotes.id', '=', quoteId)
      .where('requests.passengerId', '=', user.id)
      .executeTakeFirst();
    if (!trip) throw notFound('quote');

    const { driverId, bookedQuoteId } = trip;
    const createdAt = clock.now();
    if (bookedQuoteId !== quoteId || trip.status === 'cancelled') {
      throw conflict('wrong_state', phrase('Only a booked trip can be rated'));
    }
    if (requestStatusAt(trip, createdAt) !== 'completed') {
      throw conflict('wrong_state', phrase('You can rate this trip 24 hours after its departure'));
    }

    const added = await trx
      .insertInto('reviews')
      .values({ id: randomUUID(), quoteId, passengerId: user.id, driverId, stars, text, createdAt })
      .onConflict((clash) => clash.column('quoteId').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw conflict('already_reviewed', phrase('You have already rated this trip'));

    await runHooks(hooks.driverReviewed, trx, driverId, stars);
    return reviewOf(trx, quoteId);
  });
