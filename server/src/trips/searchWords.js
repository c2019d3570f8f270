import { otherNamesOf, routePoints } from '#core';
import { wordsIn } from '../platform/words.js';

const WORD_LENGTH = 40;

// Letters and digits part, so that "AZ610", "az 610" and "610" all find the same flight.
export const termsIn = (text) =>
  wordsIn(text)
    .flatMap((word) => word.match(/\d+|\D+/gu))
    .map((word) => [...word].slice(0, WORD_LENGTH).join(''));

/** What My Requests finds a request's row by. A place also goes by its code and its foreign names. */
export function wordsOf(request) {
  const points = routePoints({ ...request, stops: JSON.parse(request.stops) });
  const texts = [
    ...points.flatMap(({ placeId, name, detail }) => [name, detail, ...otherNamesOf(placeId)]),
    request.guestName,
    request.travelNumber,
  ];
  return [...new Set(texts.flatMap((text) => termsIn(text ?? '')))];
}
