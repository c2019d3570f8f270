import { sql } from 'kysely';
import { DOCUMENT_TYPES, PUBLIC_DOCUMENTS, STATUS_FIELDS, TIMED_MOVES } from '#core';

// Pieces of SQL that several of the module's queries share.

/** A list of our own constants, written into the SQL so that the planner can see it. */
export const literals = (values) => sql`(${sql.join(values.map((value) => sql.lit(value)))})`;

/** A map of names to columns or expressions, as the items of a select. */
export const selections = (columns) =>
  Object.entries(columns).map(([name, column]) =>
    (typeof column === 'string' ? sql.ref(column) : column).as(name),
  );

/** Some of a table's columns under their own names, for `nestedRows` and `selections`. */
export const columnsOf = (table, names) =>
  Object.fromEntries(names.map((name) => [name, `${table}.${name}`]));

export const STATUS_COLUMNS = STATUS_FIELDS.map((name) => `requests.${name}`);

/** A request's true status at `now`, as `requestStatusAt` gives it. */
export function statusAt(now) {
  const timed = TIMED_MOVES.map(({ from, to, departure, afterDeparture }) => {
    const instants = departure.map((name) => sql.ref(`requests.${name}`));
    return sql`when requests.status = ${sql.lit(from)}
      and coalesce(${sql.join(instants)}, null) + ${sql.lit(afterDeparture)} <= ${now}
      then ${sql.lit(to)}`;
  });
  return sql`case ${sql.join(timed, sql` `)} else requests.status end`;
}

/**
 * A condition that planners take as a plain filter, which half of the rows pass. They then walk a
 * list's own index until its page is full, and never start from all the open requests.
 */
export const asFilter = (condition) => sql`case when ${condition} then true else false end`;

export const hasStatus = (statuses, now) =>
  asFilter(sql`${statusAt(now)} in ${literals(statuses)}`);

/** How many chat messages a user has not read, of those that match `{column: expression}`. */
export function unreadCount(userId, match = {}) {
  const conditions = Object.entries({ recipientId: userId, ...match }).map(
    ([column, value]) => sql`${sql.ref(`messages.${column}`)} = ${value}`,
  );
  return sql`(select count(*) from messages
    where ${sql.join(conditions, sql` and `)} and messages."readAt" is null)`;
}

export const unreadOnRequest = (userId, match) =>
  unreadCount(userId, { requestId: sql`requests.id`, ...match });

/** How many drivers have opened the request in the outer query. */
export const seenCount = sql`requests."prunedSeenCount" + (select count("seenAt") from recipients
  where recipients."requestSeq" = requests.seq)`;

/** The file id of a vehicle's first photo. */
export const photoOf = (vehicleId) =>
  sql`(select "fileId" from "vehiclePhotos"
  where "vehiclePhotos"."vehicleId" = ${sql.ref(vehicleId)} order by "vehiclePhotos".seq limit 1)`;

/**
 * Under each public document type, the expiry of the verified document of the driver and vehicle
 * that `table` names: empty when none was given, and null when there is no verified one.
 */
export function paperExpiries(table) {
  const owned = (column) => sql`and ${sql.ref(`documents.${column}`)} = ${sql.id(table, column)}`;
  const expiry = (type) => sql`(select coalesce("expiresOn", '') from documents
    where documents.type = ${sql.lit(type)} and verified = 1 ${owned('driverId')}
    ${DOCUMENT_TYPES[type].of === 'vehicle' ? owned('vehicleId') : sql``} limit 1)`;
  return Object.fromEntries(PUBLIC_DOCUMENTS.map((type) => [type, expiry(type)]));
}

/** What a quote's reply is made from. */
export const QUOTE_COLUMNS = {
  ...columnsOf('quotes', [
    ...['seq', 'id', 'driverId', 'status', 'version', 'lastMove', 'paymentMode'],
    ...['vehicleId', 'vehicleMake', 'vehicleModel', 'vehicleSeats', 'vehicleLuggage'],
    ...['vehicleCount', 'priceCents', 'previousPriceCents', 'message', 'tollsIncluded'],
    ...['waitingMinutes', 'childSeats', 'kmIncluded', 'payLater', 'freeCancelHours'],
    ...['extraHourCents', 'extraKmCents', 'sentAt', 'acceptedAt', 'confirmedAt'],
  ]),
  vehiclePhotoId: photoOf('quotes.vehicleId'),
};

/** What an event about the quote in the outer query needs beside the quote's own row. */
export const QUOTE_EXTRAS = selections({
  driverName: sql`(select "displayName" from users where users.id = quotes."driverId")`,
  vehiclePhotoId: QUOTE_COLUMNS.vehiclePhotoId,
});

export const quotesWithRequests = (executor) =>
  executor.selectFrom('quotes').innerJoin('requests', 'requests.seq', 'quotes.requestSeq');

/** The bookings of a passenger or a driver that still have a departure ahead. */
export const upcomingBookingsOf = (executor, { id, role }, now) =>
  quotesWithRequests(executor)
    .where(`quotes.${role}Id`, '=', id)
    .where('quotes.status', '=', sql.lit('booked'))
    .where('quotes.lastDeparture', '>', now)
    .where(hasStatus(['booked'], now));
