import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { QUOTE_MOVES, quoteRefusal, requestStatusAt } from '#core';
import { isPostgres, prepared } from '../platform/database/index.js';
import { ApiError, conflict, forbidden, refuseIf } from '../platform/errors.js';
import { announceNewQuote, announceQuote } from './events.js';
import { hasStatus, literals, vehiclePhoto } from './fragments.js';
import { findOffer } from './offers.js';
import { showQuote } from './views.js';

const { send, edit } = QUOTE_MOVES;
const REPLACEABLE = literals([...send.from, ...edit.from].filter(Boolean));

/** The columns that every send or edit sets. */
const terms = ($) => ({
  vehicleId: sql`vehicles.id`,
  vehicleMake: sql`vehicles.make`,
  vehicleModel: sql`vehicles.model`,
  vehicleSeats: sql`vehicles.seats`,
  vehicleLuggage: sql`vehicles.luggage`,
  priceCents: $('priceCents'),
  message: $('message'),
  tollsIncluded: $('tollsIncluded'),
  waitingMinutes: $('waitingMinutes'),
  childSeats: $('childSeats'),
  kmIncluded: $('kmIncluded'),
  status: sql.lit(send.to),
});

/** A row when this driver may quote this request with this vehicle, and else none. */
const permitted = (db, $) =>
  db
    .selectFrom(['users', 'driverProfiles', 'requests', 'recipients', 'vehicles'])
    .where('users.seq', '=', $('driverSeq'))
    .whereRef('driverProfiles.userId', '=', 'users.id')
    .where('driverProfiles.status', '=', sql.lit('approved'))
    .where('requests.id', '=', $('requestId'))
    .where(hasStatus(['open'], $('now')))
    .whereRef('recipients.requestSeq', '=', 'requests.seq')
    .whereRef('recipients.driverSeq', '=', 'users.seq')
    .where('vehicles.id', '=', $('vehicleId'))
    .whereRef('vehicles.driverId', '=', 'users.id')
    // A suspension, a booking or the vehicle's deletion then comes wholly before or after.
    .$if(isPostgres(db), (query) =>
      query.forShare(['users', 'driverProfiles', 'requests', 'vehicles']),
    );

const unlessEdit = (resent, kept) =>
  sql`case when quotes.status in ${literals(edit.from)} then ${kept} else ${resent} end`;

// The busiest write is one statement that checks every rule and returns all that is needed.
const upsertQuote = prepared((db, $) => {
  const values = {
    id: $('id'),
    requestId: sql`requests.id`,
    requestSeq: sql`requests.seq`,
    passengerId: sql`requests."passengerId"`,
    driverId: sql`users.id`,
    sentAt: $('now'),
    ...terms($),
  };
  const replaced = Object.keys(terms($)).map((name) => [name, sql.ref(`excluded.${name}`)]);
  const ofRequest = (column) =>
    sql`(select ${sql.ref(column)} from requests where requests.id = quotes."requestId")`.as(
      column,
    );

  return db
    .insertInto('quotes')
    .columns(Object.keys(values))
    .expression(
      permitted(db, $).select(Object.entries(values).map(([name, value]) => value.as(name))),
    )
    .onConflict((clash) =>
      clash
        .columns(['requestId', 'driverId'])
        .doUpdateSet({
          ...Object.fromEntries(replaced),
          previousPriceCents: sql`case when quotes."priceCents" = excluded."priceCents"
            then quotes."previousPriceCents" else quotes."priceCents" end`,
          version: sql`quotes.version + 1`,
          sentVersion: unlessEdit(sql`quotes.version + 1`, sql`quotes."sentVersion"`),
          sentAt: unlessEdit(sql`excluded."sentAt"`, sql`quotes."sentAt"`),
        })
        .where('quotes.status', 'in', REPLACEABLE),
    )
    .returningAll()
    .returning([
      vehiclePhoto.as('vehiclePhotoId'),
      ...['type', 'fromName', 'toName', 'durationHours'].map(ofRequest),
    ]);
});

/** Finds out which rule stopped a quote, and throws it. */
async function explainRefusal(db, driver, { requestId, vehicleId, now }) {
  const offer = await findOffer(db, driver, requestId);
  const quoteStatus = offer.ownStatus;
  const move = edit.from.includes(quoteStatus) ? 'edit' : 'send';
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
    driverSeq: driver.seq,
    now: clock.now(),
  };
  const [quote] = await upsertQuote(db, values);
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
