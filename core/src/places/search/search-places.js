import { readQuery } from './query.js';
import { readingsOf } from './readings.js';
import { streetLine } from './street-line.js';

const MAX_RESULTS = 8;

/** Up to eight places for what was typed, best first. `detail` keeps the street or hotel. */
export function searchPlaces(text) {
  const words = readQuery(text);
  return readingsOf(words)
    .slice(0, MAX_RESULTS)
    .map((reading) => {
      const detail = streetLine(text, words, reading);
      return detail ? { ...reading.place, detail } : { ...reading.place };
    });
}
