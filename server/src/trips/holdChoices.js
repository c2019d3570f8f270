import { requestStatusAt } from '#core';
import { lockRows, transact } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { keepBooking, releaseBooking } from './holds.js';
import { readRequest } from './listRequests.js';
import { readOffer } from './offers.js';
import { ownRequest } from './ownRequest.js';

// Keep and Release, as each party calls them. A passenger releases by `cancelRequest`.

export const keepRequest = (context, passenger, id) =>
  transact(context.db, async (trx) => {
    await keepBooking(context, trx, 'passenger', await ownRequest(trx, passenger, id));
    return readRequest(context, trx, passenger, id);
  });

/** Runs `choose(trx, request)` on a booking of the driver's, and gives its offer. */
async function asBookedDriver(context, driver, id, choose) {
  await transact(context.db, async (trx) => {
    const ownQuote = trx
      .selectFrom('quotes')
      .select('id')
      .where('requestId', '=', id)
      .where('driverId', '=', driver.id);
    const request = await trx
      .selectFrom('requests')
      .selectAll()
      .where('id', '=', id)
      .where('bookedQuoteId', '=', ownQuote)
      .$call(lockRows(trx))
      .executeTakeFirstOrThrow(() => notFound('request'));
    await choose(trx, request);
  });
  return readOffer(context, driver, id);
}

export const keepOffer = (context, driver, id) =>
  asBookedDriver(context, driver, id, (trx, request) =>
    keepBooking(context, trx, 'driver', request),
  );

export const releaseOffer = (context, driver, id) =>
  asBookedDriver(context, driver, id, async (trx, request) => {
    const released = requestStatusAt(request, context.clock.now()) === 'cancelled';
    if (!released) await releaseBooking(context, trx, 'driver', request);
  });
