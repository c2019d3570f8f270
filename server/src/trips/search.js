import { sql } from 'kysely';
import { fold } from '#core';

const wordsOf = (text) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** What My Requests can be searched by, without case, accents or punctuation. */
export const searchTextOf = (request) =>
  wordsOf(
    ['fromName', 'fromDetail', 'toName', 'toDetail', 'guestName', 'travelNumber']
      .map((field) => request[field] ?? '')
      .join(' '),
  ).join(' ');

/** A condition that holds for the requests that contain every word typed. */
export const containsWords = (typed) => (eb) =>
  eb.and(wordsOf(typed).map((word) => sql`requests."searchText" like ${`%${word}%`}`));
