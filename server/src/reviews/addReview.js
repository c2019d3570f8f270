import { randomUUID } from 'node:crypto';
import { requestStatusAt } from '#core';
import { lockUser } from '../accounts/index.js';
import { transact } from '../platform/database/index.js';
import { conflict, notFound } from '../platform/errors.js';
import { reviewOf } from './reviews.js';

/** Stores a `reviewBody` for a completed trip, and counts it in the driver's rating. */
export const addReview = ({ db, clock }, user, quoteId, { stars, text }) =>
  transact(db, async (trx) => {
    await lockUser(trx, user.id);
    const trip = await trx
      .selectFrom('quotes')
      .innerJoin('requests', 'requests.id', 'quotes.requestId')
      .select(['quotes.driverId', 'requests.status', 'requests.departAt', 'requests.bookedQuoteId'])
      .where('quotes.id', '=', quoteId)
      .where('requests.passengerId', '=', user.id)
      .executeTakeFirst();
    if (!trip) throw notFound('quote');

    const { driverId, bookedQuoteId } = trip;
    const createdAt = clock.now();
    if (bookedQuoteId !== quoteId) throw conflict('wrong_state', 'Only a booked trip can be rated');
    if (requestStatusAt(trip, createdAt) !== 'completed') {
      throw conflict('wrong_state', 'You can rate this trip 24 hours after its departure');
    }

    const added = await trx
      .insertInto('reviews')
      .values({ id: randomUUID(), quoteId, passengerId: user.id, driverId, stars, text, createdAt })
      .onConflict((clash) => clash.column('quoteId').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw conflict('already_reviewed', 'You have already rated this trip');

    // These two columns are this module's. The database adds, so reviews sent together all count.
    await trx
      .updateTable('driverProfiles')
      .set((eb) => ({
        ratingSum: eb('ratingSum', '+', stars),
        ratingCount: eb('ratingCount', '+', 1),
      }))
      .where('userId', '=', driverId)
      .execute();
    return reviewOf(trx, quoteId);
  });
