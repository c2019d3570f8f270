import { storedArea } from '../area-table.js';
import { firstRows, recordAt } from '../directory.js';
import { isTerminal } from '../labels.js';
import { nearestPlace } from '../nearest.js';
import { isNamedTerminal, sharesClause } from './credible.js';
import { COVER, ROLE } from './key-index.js';
import { fold } from './normalise.js';
import { readPosition } from './position.js';
import { PART, readQuery } from './query.js';
import { isWellKnown, isWholeName } from './ranking.js';
import { readingsOf } from './readings.js';
import { statedProvince } from './stated-province.js';
import { streetLine, wholeLine } from './street-line.js';

const MAX_RESULTS = 8;
const POINTS_OF_A_CLEAR_LEAD = 15;
const SIZE_OF_A_CITY = 47;

const withDetail = (place, detail) => (detail ? { ...place, detail } : { ...place });

const isAddress = (words) =>
  words.some(
    ({ part, clause }) =>
      clause > 1 || part === PART.street || part === PART.label || part === PART.postcode,
  );

// The best known towns of some provinces, after those that the provinces are named for.
function townsOf(abbreviations) {
  const isNamesake = ({ name, province }) => storedArea('province', province).name.startsWith(name);
  return firstRows(
    2 * MAX_RESULTS,
    (place) => place.kind === 'municipality' && abbreviations.includes(place.provinceAbbr),
  )
    .map((row) => recordAt(row).place)
    .sort((a, b) => isNamesake(b) - isNamesake(a))
    .slice(0, MAX_RESULTS);
}

function isInDoubt([best, ...others], words, stated) {
  const { hit, place, points } = best;
  if (isNamedTerminal(best, words)) return false;
  if (stated && !place.country && !stated.fits(place)) return !isTerminal(place);
  if (sharesClause(best, words)) return !isWellKnown(best);
  if (best.isQualified || best.isAskedFor) return false;
  if (stated) return hit.role === ROLE.laterWords;
  // There is a Hotel Roma in most towns, but a Grand Hotel Tremezzo only there.
  if (words[hit.from].part === PART.label)
    return !isWellKnown(best) || recordAt(hit.row).size >= SIZE_OF_A_CITY;
  const isRival = (other) =>
    other.place.province !== place.province &&
    other.hit.cover === COVER.all &&
    other.points > points - POINTS_OF_A_CLEAR_LEAD;
  const isGuess = hit.edits > 0 || (!isWholeName(hit) && recordAt(hit.row).size < SIZE_OF_A_CITY);
  return isAddress(words) && (isGuess || others.some(isRival));
}

// A piece of a name may as well be a piece of a hamlet's, so the street line keeps it.
const isFragment = (reading, words) =>
  reading.hit.role === ROLE.laterWords ||
  (!isWholeName(reading.hit) && sharesClause(reading, words));

function readWords(text) {
  const words = readQuery(text);
  const stated = statedProvince(words);
  const readings = readingsOf(words).slice(0, MAX_RESULTS);
  const askTown =
    readings.length > 0 ? isInDoubt(readings, words, stated) : Boolean(stated) || words.length > 1;
  const lineOf = (reading) =>
    !reading || (askTown && isFragment(reading, words))
      ? wholeLine(text, words, stated)
      : streetLine(text, words, reading);
  const places = readings.map((reading) => withDetail(reading.place, lineOf(reading)));
  if (!askTown) return { places, askTown, detail: '' };

  const detail = lineOf(readings[0]);
  const others = (stated ? townsOf(stated.provinces) : [])
    .filter((town) => !places.some(({ id }) => id === town.id))
    .map((town) => withDetail(town, detail));
  return { places: [...places, ...others].slice(0, MAX_RESULTS), askTown, detail };
}

function readSpot({ position, name }) {
  if (!position) {
    const named = readWords(name);
    return named.places.length > 0 ? named : { places: [], askTown: true, detail: name };
  }
  const place = nearestPlace(position.lat, position.lng);
  if (!place) return { places: [], askTown: false, detail: '' };
  // A town alone would lose the spot, which the driver can paste into a map.
  const spot = [position.lat, position.lng].map((degrees) => +degrees.toFixed(5)).join(', ');
  const [title] = name.split(',');
  const detail = title && fold(title) !== fold(place.name) ? title : spot;
  return { places: [withDetail(place, detail)], askTown: false, detail: '' };
}

/**
 * Reads a name, an address, coordinates or a map's link as `{places, askTown, detail}`. `askTown`
 * says that the text does not tell its town for sure: `places` are then guesses or none, and
 * `detail` is the street or hotel to keep while the town is asked for.
 */
export function readAddress(text) {
  const spot = readPosition(text);
  return spot ? readSpot(spot) : readWords(text);
}

/** Up to eight places for what was typed, best first. `detail` keeps the street or hotel. */
export const searchPlaces = (text) => readAddress(text).places;
