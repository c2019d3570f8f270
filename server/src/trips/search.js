import { sql } from 'kysely';
import { jsonTable, prepared } from '../platform/database/index.js';
import { havingWords } from '../platform/words.js';
import { termsIn, wordsOf } from './searchWords.js';

const WORDS = { of: 'requests', table: 'requestWords', key: 'requestSeq' };

// SQLite needs the WHERE to tell the ON CONFLICT from a join.
const insertWords = prepared((db, $) =>
  db
    .insertInto('requestWords')
    .columns(['passengerSeq', 'requestSeq', 'driverSeq', 'word'])
    .expression(
      sql`select cast(${$('passengerSeq')} as bigint), cast(${$('requestSeq')} as bigint),
        cast(${$('driverSeq')} as bigint), value from ${jsonTable(db, $('words'))} where true`,
    )
    .onConflict((clash) => clash.doNothing()),
);

const addWords = (trx, passenger, request, words, driverSeq = null) =>
  insertWords(trx, {
    passengerSeq: passenger.seq,
    requestSeq: request.seq,
    driverSeq,
    words: JSON.stringify(words),
  });

export const indexRequest = (trx, passenger, request) =>
  addWords(trx, passenger, request, wordsOf(request));

/** Lets a booking be found by its driver's name. */
export const indexDriver = (trx, passenger, request, driver) =>
  addWords(trx, passenger, request, termsIn(driver.displayName), driver.seq);

/** Erases a passenger's words, or a driver's name from the words of their bookings. */
export function eraseWordsOf(trx, { id, seq, role }) {
  const words = trx.deleteFrom('requestWords');
  if (role !== 'driver') return words.where('passengerSeq', '=', seq).execute();
  const bookings = trx
    .selectFrom('quotes')
    .select('requestSeq')
    .where('driverId', '=', id)
    .where('confirmedAt', 'is not', null);
  return words.where('requestSeq', 'in', bookings).where('driverSeq', '=', seq).execute();
}

/** `requests`, narrowed for a search by a passenger: each word typed begins one of theirs. */
export const matching = (db, passenger, typed) =>
  havingWords(db, { ...WORDS, scope: { passengerSeq: passenger.seq } }, termsIn(typed));
