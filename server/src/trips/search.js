import { sql } from 'kysely';
import { wordsIn } from '../platform/words.js';

/** What My Requests can be searched by, without case, accents or punctuation. */
export const searchTextOf = (request) =>
  wordsIn(
    ['fromName', 'fromDetail', 'toName', 'toDetail', 'guestName', 'travelNumber']
      .map((field) => request[field] ?? '')
      .join(' '),
  ).join(' ');

/** A condition that holds for the requests that contain every word typed. */
export const containsWords = (typed) => (eb) =>
  eb.and(wordsIn(typed).map((word) => sql`requests."searchText" like ${`%${word}%`}`));
