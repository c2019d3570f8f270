// Ranking finds the best reading even when all are bad. These rules leave out the readings that the
// rest of the address speaks against, since a wrong town is worse than none.
import { recordAt } from '../directory.js';
import { COVER, ROLE } from './key-index.js';
import { fold, isSaint } from './normalise.js';
import { PART } from './query.js';
import { isWellKnown, isWholeName, WELL_KNOWN_WEIGHT } from './ranking.js';
import { statedProvince } from './stated-province.js';
import { HOTEL_NAMES, LOCATING_WORDS, VENUE_WORDS } from './vocabulary.js';

const CITY_WEIGHT = 48;
const GREAT_CITY_WEIGHT = 54;
const STREET_LINE_PARTS = [PART.opener, PART.street, PART.label, PART.number];
// Anything shorter may be the start of a word that is still being typed.
const MIN_LETTERS_OF_CLOSING_TOWN = 4;
const MIN_LETTERS_OF_SLIP = 7;

const lettersOf = ({ from, to }, words) => words[to - 1].end - words[from].start;
const has = (mask, i) => Boolean(mask & (1 << i));
const isSpeltInFull = ({ cover, edits, role }) =>
  cover === COVER.all && edits === 0 && role !== ROLE.laterWords;
const isAside = ({ part, text }) =>
  part === PART.postcode || part === PART.filler || text.length <= 2;

/** Whether a word in the clause of a reading's name passes `test`, the name's own words apart. */
const besideName = ({ hit }, words, test) =>
  words.some(
    (word, i) => word.clause === words[hit.from].clause && !has(hit.mask, i) && test(word, i),
  );

/** Whether a reading's name is only a part of what its clause says. */
export const sharesClause = (reading, words) =>
  besideName(reading, words, (_, i) => has(reading.unexplained, i));

/** Whether a reading's name lies within that of a hotel, as in "Grand Hotel Tremezzo". */
const isInVenueName = (reading, words) =>
  besideName(reading, words, ({ text }, i) => i < reading.hit.from && VENUE_WORDS.has(text)) &&
  !besideName(reading, words, ({ part }) => part === PART.number || part === PART.postcode);

/** Whether a reading is a terminal that was asked for by its code, or by its kind and its name. */
export const isNamedTerminal = (reading, words) =>
  (reading.hit.role === ROLE.code && words[reading.hit.from].capitals && !reading.unexplained) ||
  (reading.isAskedFor && isSpeltInFull(reading.hit) && !sharesClause(reading, words));

// Foreign postcodes look like Italian ones, and people do misplace Malpensa or mistype Roma's code.
function outweighsProvince(reading, words) {
  const { hit, place, used } = reading;
  if (isNamedTerminal(reading, words)) return true;
  if (isSpeltInFull(hit) && hit.to - hit.from === words.length) return true;
  if (!isWholeName(hit) || sharesClause(reading, words) || isInVenueName(reading, words))
    return false;
  const closes = words.every((word, i) => i < hit.to || isAside(word) || has(used, i));
  if (place.country) return closes;
  // A name before its postcode, as listings put it, may be a hamlet's or a hotel's.
  const precedesPostcode = words.slice(hit.to).some(({ part }) => part === PART.postcode);
  return closes && !precedesPostcode && recordAt(hit.row).weight >= CITY_WEIGHT;
}

// The last municipality that has a clause to itself, with only its surroundings after it.
function closingTown(readings, words, areaHits) {
  const areaMask = areaHits.reduce((mask, hit) => mask | (isWholeName(hit) ? hit.mask : 0), 0);
  const closes = ({ hit, place }) =>
    place.kind === 'municipality' &&
    isWholeName(hit) &&
    words[hit.from].clause > 1 &&
    words[hit.from].part !== PART.label &&
    words[hit.to - 1].part !== PART.opener &&
    lettersOf(hit, words) >= MIN_LETTERS_OF_CLOSING_TOWN &&
    !besideName({ hit }, words, (word) => !isAside(word)) &&
    words.every((word, i) => i < hit.to || isAside(word) || has(areaMask, i));
  const towns = readings.filter(closes).sort((a, b) => a.hit.from - b.hit.from);
  // "Pamparato, Cuneo" closes with Pamparato, which lies in Cuneo; "Roma, Cuneo" with Cuneo.
  return towns.find(({ used }) => used & towns.at(-1).hit.mask);
}

// "Fasano del Garda" is neither Fasano nor Garda, though "Duomo di Milano" is in Milano.
function isBoundToUnknownWord({ hit, place, unexplained }, words) {
  const binds = (i, other) =>
    words[i]?.part === PART.connective &&
    !LOCATING_WORDS.has(words[i].text) &&
    !fold(place.name).startsWith(`${words[i].text} `) &&
    words[other]?.clause === words[hit.from].clause &&
    has(unexplained, other);
  const first = words.findIndex((word, i) => i >= hit.from && word.key);
  const last = words.findLastIndex((word, i) => i < hit.to && word.key);
  return binds(first - 1, first - 2) || binds(last + 1, last + 2);
}

// "Hotel Santa Caterina" is not in Santa Caterina Valfurva, nor "Hotel Vittoria" in Vittoria.
function isOnlyHotelName(reading, words) {
  if (!isInVenueName(reading, words)) return false;
  const { from, to, role, cover } = reading.hit;
  const { text, part } = words[from];
  const isOneWord = to - from === 1;
  if (role === ROLE.laterWords || (isOneWord && (HOTEL_NAMES.has(text) || VENUE_WORDS.has(text))))
    return true;
  if (reading.hit.edits > 0 && lettersOf(reading.hit, words) < MIN_LETTERS_OF_SLIP) return true;
  const isResort = recordAt(reading.hit.row).weight >= WELL_KNOWN_WEIGHT;
  return cover === COVER.words && (part === PART.label || !isResort);
}

// A name among unknown words may be a piece of a hamlet's name, as Monte is of "Gabicce Monte".
function holdsAmongUnknownWords(reading, words) {
  const { hit, place } = reading;
  const { weight } = recordAt(hit.row);
  if (isBoundToUnknownWord(reading, words)) return isWholeName(hit) && weight >= GREAT_CITY_WEIGHT;
  if (isWellKnown(reading)) return true;
  if (hit.role > ROLE.otherName || (hit.edits > 0 && weight < CITY_WEIGHT)) return false;
  if (besideName(reading, words, ({ part }) => STREET_LINE_PARTS.includes(part))) return true;
  const endsClause = words[hit.to]?.clause !== words[hit.from].clause;
  // Districts are called after saints: "Torino San Paolo" is not in San Paolo.
  return (
    place.kind !== 'locality' && endsClause && isSpeltInFull(hit) && !isSaint(words[hit.from].text)
  );
}

// An unknown hamlet is often one letter away from some town, the more so the shorter its name.
function isLongShot({ hit }, words) {
  if (isSpeltInFull(hit)) return false;
  if (hit.role > ROLE.otherName) return true;
  if (hit.edits === 0) return false;
  const isFamous = recordAt(hit.row).weight >= CITY_WEIGHT;
  return hit.cover !== COVER.all || (!isFamous && lettersOf(hit, words) < MIN_LETTERS_OF_SLIP);
}

// With nothing else to say where it is, a name has to convince by itself.
function standsAlone(reading, words) {
  if (isOnlyHotelName(reading, words)) return false;
  if (sharesClause(reading, words)) return holdsAmongUnknownWords(reading, words);
  const isAddress = reading.unexplained || words.some(({ part }) => part === PART.street);
  return !(isAddress && isLongShot(reading, words));
}

/** The readings that can be believed, in their order. */
export function credibleAmong(readings, words, areaHits) {
  if (words.length === 1) return readings;
  const stated = statedProvince(words);
  // The SI of "Poggio alle Mura (SI)" is not the start of Siena.
  const agrees = (reading) =>
    words[reading.hit.from] !== stated.word &&
    (stated.fits(reading.place) || outweighsProvince(reading, words));
  const inProvince = stated ? readings.filter(agrees) : readings;
  const town = words.at(-1).clause > 1 && closingTown(inProvince, words, areaHits);
  return inProvince.filter((reading) => {
    if (isNamedTerminal(reading, words)) return true;
    if (town && !(reading.used & town.hit.mask)) return false;
    return stated || reading.isQualified || reading.isAskedFor || standsAlone(reading, words);
  });
}
