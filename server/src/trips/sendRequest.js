import { createHash, randomUUID } from 'node:crypto';
import { cancelRefusal, DAY, LIMITS, phrase, requestStatusAt } from '#core';
import { lockUser, requireProvedAddress } from '../accounts/index.js';
import { prepared, transact } from '../platform/database/index.js';
import { deliverRequest } from './deliverRequest.js';
import { describeTrip } from './describeTrip.js';
import { announceRequest } from './events.js';
import { readRequest } from './listRequests.js';
import { ownRequest } from './ownRequest.js';
import { findRecipients, withoutRecipients } from './reach.js';
import { recipientsSoFar } from './recipients.js';
import { refuseIf } from './refusals.js';
import { showRequest } from './requestViews.js';
import { indexRequest } from './search.js';

const DAILY_LIMIT = {
  max: LIMITS.requestsPerDay,
  window: DAY,
  message: phrase('You have reached the limit of requests for one day. Try again tomorrow'),
};

const findSent = prepared((db, $) =>
  db
    .selectFrom('requests')
    .select(['id', 'bodyHash'])
    .where('passengerId', '=', $('passengerId'))
    .where('clientKey', '=', $('clientKey')),
);

const hashOf = (body) =>
  createHash('sha256')
    .update(JSON.stringify({ ...body, driverIds: body.driverIds?.toSorted() }))
    .digest('base64url');

const chosenAmong = (drivers) => drivers.filter(({ chosen }) => chosen).map(({ id }) => id);

export const sendRequest = (context, caller, body) =>
  transact(context.db, async (trx) => {
    // The lock makes a double tap wait for the first, and a suspension wait for both.
    const passenger = await lockUser(trx, caller.id);
    const now = context.clock.now();
    const bodyHash = hashOf(body);
    const [sent] = await findSent(trx, { passengerId: passenger.id, clientKey: body.clientKey });
    if (sent) {
      const first = await readRequest(context, trx, passenger, sent.id);
      return (sent.bodyHash ?? bodyHash) === bodyHash ? first : { ...first, differs: true };
    }

    const trip = describeTrip(body, now);
    requireProvedAddress(context, passenger);
    await context.limits.spend(trx, `requests:${passenger.id}`, DAILY_LIMIT);
    const drivers = await findRecipients(trx, passenger.id, body);
    const request = await trx
      .insertInto('requests')
      .values({
        ...trip,
        id: randomUUID(),
        passengerId: passenger.id,
        status: 'open',
        bodyHash,
        driverIds: body.target === 'favourites' ? JSON.stringify(chosenAmong(drivers)) : null,
        recipientCount: drivers.length,
        recipientsBefore: await recipientsSoFar(trx),
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirst();
    await indexRequest(trx, passenger, request);
    await deliverRequest(context, trx, { request, passenger, drivers });
    return showRequest(request, [], now);
  });

/** Sends an open request on to those of a body's drivers who do not have it. */
export const addRecipients = (context, caller, id, body) =>
  transact(context.db, async (trx) => {
    const passenger = await lockUser(trx, caller.id);
    const request = await ownRequest(trx, passenger, id);
    refuseIf(cancelRefusal(requestStatusAt(request, context.clock.now())));
    requireProvedAddress(context, passenger);
    const addressed = await findRecipients(trx, passenger.id, body);
    const drivers = await withoutRecipients(trx, request, addressed);

    if (drivers.length) {
      const named = request.driverIds ? chosenAmong(drivers) : [];
      const counts = {
        recipientCount: request.recipientCount + drivers.length,
        addedCount: request.addedCount + drivers.length - named.length,
      };
      const driverIds =
        request.driverIds && JSON.stringify([...JSON.parse(request.driverIds), ...named]);
      await trx
        .updateTable('requests')
        .set({ ...counts, driverIds })
        .where('seq', '=', request.seq)
        .execute();
      await deliverRequest(context, trx, { request, passenger, drivers });
      announceRequest(context, trx, [passenger.id], request, 'recipients', counts);
    }
    return readRequest(context, trx, passenger, id);
  });
