import { randomUUID } from 'node:crypto';
import { DAY, LIMITS } from '#core';
import { lockUser } from '../accounts/index.js';
import { prepared, transact } from '../platform/database/index.js';
import { conflict } from '../platform/errors.js';
import { describeTrip } from './describeTrip.js';
import { readRequest } from './listRequests.js';
import { findRecipients } from './reach.js';
import { addRecipients, recipientsSoFar } from './recipients.js';
import { indexRequest } from './search.js';
import { showOffer, showRequest } from './views.js';

const DAILY_LIMIT = {
  max: LIMITS.requestsPerDay,
  window: DAY,
  message: 'You have reached the limit of requests for one day. Try again tomorrow',
};

const findSent = prepared((db, $) =>
  db
    .selectFrom('requests')
    .select('id')
    .where('passengerId', '=', $('passengerId'))
    .where('clientKey', '=', $('clientKey')),
);

function nobodyReached({ target }) {
  const message =
    target === 'favourites'
      ? 'None of these favourites can take requests now. Choose an area instead'
      : `No driver serves this ${target} yet. Choose a wider area`;
  return conflict('no_recipients', message);
}

export const sendRequest = (context, caller, body) =>
  transact(context.db, async (trx) => {
    const { clock, limits, realtime } = context;
    // The lock makes a double tap wait for the first, and a suspension wait for both.
    const passenger = await lockUser(trx, caller.id);
    const now = clock.now();
    const [sent] = await findSent(trx, { passengerId: passenger.id, clientKey: body.clientKey });
    if (sent) return readRequest(trx, passenger, sent.id, now);

    const trip = describeTrip(body, now);
    await limits.spend(trx, `requests:${passenger.id}`, DAILY_LIMIT);
    const drivers = await findRecipients(trx, passenger.id, body);
    if (!drivers.length) throw nobodyReached(body);

    const request = await trx
      .insertInto('requests')
      .values({
        ...trip,
        id: randomUUID(),
        passengerId: passenger.id,
        status: 'open',
        recipientCount: drivers.length,
        recipientsBefore: await recipientsSoFar(trx),
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirst();
    await addRecipients(trx, request, drivers);
    await indexRequest(trx, passenger, request);

    const offer = { ...showOffer({ request, passenger }, now), requestId: request.id };
    const driverIds = drivers.map(({ id }) => id);
    realtime.emit(trx, driverIds, 'offer:new', offer);
    return showRequest({ ...request, unreadMessages: 0 }, [], now);
  });
