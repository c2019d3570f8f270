import { randomUUID } from 'node:crypto';
import {
  DAY,
  departureProblem,
  findPlace,
  italianDay,
  LIMITS,
  placeLabel,
  routeProblem,
} from '#core';
import { lockUser, refuseSuspended } from '../accounts/index.js';
import { prepared, transact } from '../platform/database/index.js';
import { badField, conflict } from '../platform/errors.js';
import { readRequest } from './listRequests.js';
import { addRecipients, findRecipients, recipientsSoFar } from './recipients.js';
import { searchTextOf } from './search.js';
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

function placeIn(body, field) {
  const place = findPlace(body[field]);
  if (!place) throw badField(field, 'Choose a place from the list');
  return place;
}

/** The columns that describe the trip. Names, coordinates and codes come from the directory. */
function describeTrip({ driverIds: _chosen, ...body }, now) {
  const from = placeIn(body, 'fromPlaceId');
  const to = body.type === 'transfer' ? placeIn(body, 'toPlaceId') : null;
  const badRoute = routeProblem({ ...body, from, to });
  if (badRoute) throw badField(badRoute.field, badRoute.message);
  const departAt = Date.parse(body.departAt);
  const badTime = departureProblem(departAt, now);
  if (badTime) throw badField('departAt', badTime);

  const trip = {
    ...body,
    fromName: placeLabel(from),
    fromLat: from.lat,
    fromLng: from.lng,
    fromRegion: from.region,
    fromProvince: from.province,
    fromMunicipality: from.municipality,
    ...(to && { toName: placeLabel(to), toLat: to.lat, toLng: to.lng }),
    departAt,
    departDay: italianDay(departAt),
    targetCode: body.target === 'favourites' ? null : body.targetCode,
  };
  return { ...trip, searchText: searchTextOf(trip) };
}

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
    refuseSuspended(passenger);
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

    const offer = { ...showOffer({ request, passenger }, now), requestId: request.id };
    const driverIds = drivers.map(({ id }) => id);
    realtime.emit(trx, driverIds, 'offer:new', offer);
    return showRequest({ ...request, unreadMessages: 0 }, [], now);
  });
