import { sql } from 'kysely';
import { jsonTable, prepared } from '../platform/database/index.js';
import { havingWords } from '../platform/words.js';
import { termsIn, wordsOf } from './searchWords.js';

const WORDS = { of: 'requests', table: 'requestWords', key: 'requestSeq' };

const insertWords = prepared((db, $) =>
  db
    .insertInto('requestWords')
    .columns(['passengerSeq', 'requestSeq', 'word'])
    .expression(
      sql`select cast(${$('passengerSeq')} as bigint), cast(${$('requestSeq')} as bigint), value
        from ${jsonTable(db, $('words'))}`,
    ),
);

export const indexRequest = (trx, passenger, request) =>
  insertWords(trx, {
    passengerSeq: passenger.seq,
    requestSeq: request.seq,
    words: JSON.stringify(wordsOf(request)),
  });

const bookingsOf = (trx, driver) =>
  trx
    .selectFrom('quotes')
    .where('quotes.driverId', '=', driver.id)
    .where('quotes.confirmedAt', 'is not', null);

/** Lets a driver's bookings, or only that of one quote, be found by the driver's name. */
export function indexDriver(trx, driver, quote) {
  const words = jsonTable(trx, JSON.stringify(termsIn(driver.displayName)));
  const entries = bookingsOf(trx, driver)
    .innerJoin('users', 'users.id', 'quotes.passengerId')
    .crossJoin(sql`(select value from ${words})`.as('words'))
    .select(['users.seq', 'quotes.requestSeq', sql.lit(driver.seq).as('driver'), 'words.value'])
    .$if(Boolean(quote), (all) => all.where('quotes.requestId', '=', quote.requestId))
    .where('users.deletedAt', 'is', null);
  return trx
    .insertInto('requestWords')
    .columns(['passengerSeq', 'requestSeq', 'driverSeq', 'word'])
    .expression(entries)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Erases a passenger's words, or a driver's name from the words of their bookings. */
export function eraseWordsOf(trx, user) {
  const words = trx.deleteFrom('requestWords');
  if (user.role !== 'driver') return words.where('passengerSeq', '=', user.seq).execute();
  return words
    .where('requestSeq', 'in', bookingsOf(trx, user).select('requestSeq'))
    .where('driverSeq', '=', user.seq)
    .execute();
}

export async function followRenaming(trx, user, before) {
  if (user.role !== 'driver' || user.displayName === before.displayName) return;
  await eraseWordsOf(trx, user);
  await indexDriver(trx, user);
}

/** `requests`, narrowed for a search by a passenger: each word typed begins one of theirs. */
export const matching = (db, passenger, typed) =>
  havingWords(db, { ...WORDS, scope: { passengerSeq: passenger.seq } }, termsIn(typed));
