import { sql } from 'kysely';
import { jsonTable, prepared } from '../platform/database/index.js';
import { havingWords, wordsIn } from '../platform/words.js';

const SEARCHED = ['fromName', 'fromDetail', 'toName', 'toDetail', 'guestName', 'travelNumber'];
const WORDS = { of: 'requests', table: 'requestWords', key: 'requestSeq' };
const WORD_LENGTH = 40;

// Letters and digits part, so that "AZ610", "az 610" and "610" all find the same flight.
const termsIn = (text) =>
  wordsIn(text)
    .flatMap((word) => word.match(/\d+|\D+/gu))
    .map((word) => [...word].slice(0, WORD_LENGTH).join(''));

/** What My Requests finds a request by. */
export const wordsOf = (request) => [
  ...new Set(SEARCHED.flatMap((field) => termsIn(request[field] ?? ''))),
];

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

export const eraseWordsOf = (trx, passenger) =>
  trx.deleteFrom('requestWords').where('passengerSeq', '=', passenger.seq).execute();

/** `requests`, narrowed for a search by a passenger: each word typed begins one of theirs. */
export const matching = (db, passenger, typed) =>
  havingWords(db, { ...WORDS, scope: { passengerSeq: passenger.seq } }, termsIn(typed));
