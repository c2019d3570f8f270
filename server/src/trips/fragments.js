import { sql } from 'kysely';
import { TIMED_MOVES } from '#core';

// Pieces of SQL that several of the module's queries share.

/** A list of our own constants, written into the SQL so that the planner can see it. */
export const literals = (values) => sql`(${sql.join(values.map((value) => sql.lit(value)))})`;

/**
 * Whether a request's true status at `now`, as `requestStatusAt` gives it, is among `statuses`. As
 * a CASE it is only a filter: neither database then starts a query from all the open requests.
 */
export function hasStatus(statuses, now) {
  const answer = (status) => sql.lit(statuses.includes(status));
  const timed = TIMED_MOVES.filter(({ departure }) => departure.includes('departAt')).map(
    ({ from, to, afterDeparture }) =>
      sql`when requests.status = ${sql.lit(from)}
        and requests."departAt" + ${sql.lit(afterDeparture)} <= ${now} then ${answer(to)}`,
  );
  return sql`case ${sql.join(timed, sql` `)} else requests.status in ${literals(statuses)} end`;
}

/** How many chat messages about the request in the outer query a user has not read. */
export const unreadOnRequest = (userId) =>
  sql`(select count(*) from messages where messages."recipientId" = ${userId}
    and messages."requestId" = requests.id and messages."readAt" is null)`;

/** The file id of the first photo of the vehicle on the quote in the outer query. */
export const vehiclePhoto = sql`(select "fileId" from "vehiclePhotos"
  where "vehiclePhotos"."vehicleId" = quotes."vehicleId" order by "vehiclePhotos".seq limit 1)`;

/** What a quote's reply is made from. */
export const QUOTE_COLUMNS = {
  ...Object.fromEntries(
    [
      'seq',
      'id',
      'driverId',
      'vehicleId',
      'vehicleMake',
      'vehicleModel',
      'vehicleSeats',
      'vehicleLuggage',
      'priceCents',
      'previousPriceCents',
      'message',
      'tollsIncluded',
      'waitingMinutes',
      'childSeats',
      'kmIncluded',
      'status',
      'version',
      'paymentMode',
      'sentAt',
      'acceptedAt',
      'confirmedAt',
    ].map((name) => [name, `quotes.${name}`]),
  ),
  vehiclePhotoId: vehiclePhoto,
};

/** The bookings of a passenger or a driver that have not departed yet. */
export const upcomingBookingsOf = (executor, { id, role }, now) =>
  executor
    .selectFrom('requests')
    .innerJoin('quotes', 'quotes.requestId', 'requests.id')
    .where(role === 'driver' ? 'quotes.driverId' : 'requests.passengerId', '=', id)
    .where('quotes.status', '=', sql.lit('booked'))
    .where('requests.departAt', '>', now);

/** Selects the name of the driver of the quote in the outer query. */
export const driverName = sql`(select "displayName" from users
  where users.id = quotes."driverId")`.as('driverName');
