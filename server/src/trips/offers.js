import { sql } from 'kysely';
import { paymentsOf, readBackSoon } from '../payments/index.js';
import { coalesced, jsonRecords, nestedRows, prepared } from '../platform/database/index.js';
import { notFound } from '../platform/errors.js';
import { bookingsAround, clashesOf } from './clashes.js';
import { QUOTE_COLUMNS, unreadOnRequest } from './fragments.js';
import { tripOf } from './rows.js';
import { markOfferSeen, markQuotesSeen } from './seen.js';
import { findOfferPage, skipped } from './stages.js';
import { kmFromBase, showSuggestions, suggestionColumns } from './suggestions.js';
import { showOffer } from './views.js';

const ASKED = { place: 'integer', requestId: 'text', driverId: 'text', driverSeq: 'bigint' };
const ownQuote = nestedRows({ ...QUOTE_COLUMNS, driverSeen: 'quotes.driverSeen' });
const askingDriver = sql`asked."driverId"`;

// The left joins fix the order: each database starts from what was asked, and looks the rest up.
const offersAsked = (db, $) =>
  db
    .selectFrom(jsonRecords(db, $('asked'), ASKED).as('asked'))
    .leftJoin('requests', 'requests.id', 'asked.requestId')
    .leftJoin('recipients', (join) =>
      join
        .onRef('recipients.requestSeq', '=', 'requests.seq')
        .onRef('recipients.driverSeq', '=', 'asked.driverSeq'),
    )
    .leftJoin('quotes as own', (join) =>
      join.onRef('own.requestId', '=', 'requests.id').onRef('own.driverId', '=', 'asked.driverId'),
    )
    .leftJoin('users', 'users.id', 'requests.passengerId')
    .leftJoin('driverProfiles', 'driverProfiles.userId', 'asked.driverId')
    .selectAll('requests')
    .select(['asked.place', 'asked.driverId', 'recipients.driverSeq', 'recipients.seenAt'])
    .select(['displayName', 'kind', 'phone', 'email', 'suspendedAt', 'deletedAt'])
    .select(['driverProfiles.status as driverStatus', 'basePlaceId', skipped.as('skipped')])
    .select((eb) => [
      unreadOnRequest(askingDriver).as('unreadMessages'),
      eb
        .selectFrom('quotes')
        .select(ownQuote.aggregate(db).as('rows'))
        .whereRef('quotes.seq', '=', 'own.seq')
        .as('quotes'),
    ]);

const selectListed = prepared(offersAsked);
const selectOpened = prepared((db, $) =>
  offersAsked(db, $).select(suggestionColumns(db, askingDriver)),
);

/** Reads `{trip, quote, offer}` for each `{requestId, driver}`, or nothing for a driver who lacks it. */
async function readOffers({ db, clock }, select, wanted) {
  const asked = wanted.map(({ requestId, driver }, place) => ({
    place,
    requestId,
    driverId: driver.id,
    driverSeq: driver.seq,
  }));
  const rows = await select(db, { asked: JSON.stringify(asked) });
  const found = rows
    .filter(({ driverSeq }) => driverSeq !== null)
    .map((row) => ({ trip: tripOf(row), quote: ownQuote.read(row.quotes)[0] }));
  const prepaid = found.flatMap(({ quote }) => (quote?.paymentMode === 'pay_now' ? quote.id : []));
  const payments = await paymentsOf(db, prepaid);

  const now = clock.now();
  const placed = [];
  for (const { trip, quote } of found) {
    const { seenAt, unreadMessages, driverStatus } = trip;
    const own = { seenAt, unreadMessages, skipped: trip.skipped };
    own.approved = driverStatus === 'approved';
    own.kmFromBase = kmFromBase(trip.basePlaceId, trip);
    const parts = { trip, passenger: trip, quote, payment: payments.get(quote?.id), own };
    placed[trip.place] = { trip, quote, offer: showOffer(parts, now) };
  }
  await addClashes(db, placed.filter(canClash), now);
  return placed;
}

const canClash = ({ offer }) => offer.stage !== 'closed' && offer.status !== 'completed';

async function addClashes(db, offers, now) {
  const trips = offers.map(({ trip }) => trip);
  const driverIds = [...new Set(trips.map(({ driverId }) => driverId))];
  const bookings = await bookingsAround(db, driverIds, trips, now);
  for (const { trip, offer } of offers)
    offer.clashes = clashesOf(trip, bookings.get(trip.driverId));
}

export async function listOffers(context, driver, query) {
  const page = await findOfferPage(context.db, driver, query, context.clock.now());
  const wanted = page.requestIds.map((requestId) => ({ requestId, driver }));
  const offers = (await readOffers(context, selectListed, wanted)).flatMap(({ offer }) => offer);
  // An offer can move on between the two reads.
  const items = offers.filter(({ stage }) => !query.filter || stage === query.filter);
  return { items, nextCursor: page.nextCursor };
}

const readOpened = coalesced((context, wanted) => readOffers(context, selectOpened, wanted), {
  size: 50,
});

async function findOffer(context, driver, requestId) {
  const found = await readOpened(context, { requestId, driver });
  if (!found) throw notFound('request');
  Object.assign(found.offer, showSuggestions(found.trip, found.offer.status));
  return found;
}

/** The `offerDetailReply` of a request that a driver received, which this does not mark as seen. */
export const readOffer = async (context, driver, requestId) =>
  (await findOffer(context, driver, requestId)).offer;

export async function openOffer(context, driver, requestId, { peek }) {
  if (peek) return readOffer(context, driver, requestId);
  const { trip, quote, offer } = await findOffer(context, driver, requestId);
  if (offer.seenAt === null) {
    const now = context.clock.now();
    await markOfferSeen(context, { request: trip.seq, driver: driver.seq, now });
    offer.seenAt = new Date(now).toISOString();
  }
  if (quote) await markQuotesSeen(context.db, 'driverSeen', [quote]);
  readBackSoon(context, offer.payment);
  return offer;
}

async function markSkipped(context, driver, requestId, skippedAt) {
  const { db } = context;
  await db
    .updateTable('recipients')
    .set({ skippedAt })
    .where('requestSeq', '=', db.selectFrom('requests').select('seq').where('id', '=', requestId))
    .where('driverSeq', '=', driver.seq)
    .execute();
  const offer = await readOffer(context, driver, requestId);
  context.realtime.emit(db, [driver.id], 'offer:update', { requestId, skipped: offer.skipped });
  return offer;
}

/** Takes a request out of a driver's Open list and badge. */
export const skipOffer = (context, driver, requestId) =>
  markSkipped(context, driver, requestId, context.clock.now());

export const unskipOffer = (context, driver, requestId) =>
  markSkipped(context, driver, requestId, null);
