// A reading takes one hit as the place's name and accounts for the other words: they say where the
// place lies, or what kind it is, or they are left over as the street line. Points are on the scale
// of a place's weight, where ten points are a tenfold population.
import { AREAS } from '../data/areas.js';
import { recordAt } from '../directory.js';
import { isTerminal } from '../labels.js';
import { COVER, ROLE } from './key-index.js';
import { postcodeFits } from './postcodes.js';
import { PART } from './query.js';

// By role, then by cover: the whole key, its first words, its first letters.
const MATCH_POINTS = {
  [ROLE.name]: [14, -12, -20],
  [ROLE.otherName]: [14, -20, -27],
  [ROLE.minorName]: [0, -14, -20],
  [ROLE.laterWords]: [-18, -24, -32],
  [ROLE.code]: [-16],
};
const EDIT_POINTS = [0, -36, -52];
export const WELL_KNOWN_WEIGHT = 42;
const POINTS = {
  codeInCapitals: 40,
  qualifier: -3,
  partialQualifier: -12,
  // What comes before a name is seldom a shortened name of its surroundings.
  partialQualifierBefore: -30,
  afterPostcode: 15,
  postcodeAgrees: 25,
  // "Sorrento Hotel Excelsior Vittoria" is not in Vittoria.
  beforeStreetLine: 25,
  terminalNotAskedFor: -8,
  terminalInAddress: -45,
  nameInLabel: -48,
  // Above the gap between a village and a city, so that "Vallepietra, Roma" is the village.
  wordLeftBefore: -54,
  wordLeftAfter: -62,
  // "San Pietro di Positano" begins as San Pietro in Casale does, but goes on otherwise.
  nameGoesOnOtherwise: -30,
  // Enough for "Isola d'Asti" to beat Asti.
  fillerLeft: -22,
  letterLeft: -10,
};

/** How well a hit matches its name, whichever place that is. */
export function matchPoints({ role, cover, edits }) {
  const points = MATCH_POINTS[role][cover];
  return edits === 0 ? points : Math.min(0, points) + EDIT_POINTS[edits];
}

/** Whether a hit is all of a name that the place is known by, rightly spelt. */
export const isWholeName = ({ role, cover, edits }) =>
  role <= ROLE.otherName && cover === COVER.all && edits === 0;

/** Whether a reading is the whole name of a place that most travellers would know. */
export const isWellKnown = ({ hit }) =>
  isWholeName(hit) && recordAt(hit.row).weight >= WELL_KNOWN_WEIGHT;

const isWholeQualifier = ({ role, cover }) => cover === COVER.all && role !== ROLE.laterWords;

function qualifierPoints(qualifier, name) {
  const partial =
    qualifier.from < name.from ? POINTS.partialQualifierBefore : POINTS.partialQualifier;
  return (isWholeQualifier(qualifier) ? POINTS.qualifier : partial) + EDIT_POINTS[qualifier.edits];
}

// The hits that can say where a place lies, under the id, code or name that a place carries.
function groupQualifiers(words, hits, areaHits) {
  const groups = new Map();
  function add(key, hit) {
    if (words[hit.from].part === PART.label) return;
    if (groups.has(key)) groups.get(key).push(hit);
    else groups.set(key, [hit]);
  }
  if (words.length === 1) return groups;
  for (const hit of hits) add(recordAt(hit.row).place.id, hit);
  for (const hit of areaHits) {
    const { level, code, name } = AREAS[hit.row];
    add(level === 'country' ? name : code, hit);
  }
  return groups;
}

// Longest first, so that "Reggio Calabria" is one province and not a Reggio in Calabria.
const byLengthAndFit = (a, b) =>
  b.to - b.from - (a.to - a.from) || a.edits - b.edits || isWholeQualifier(b) - isWholeQualifier(a);

function takeQualifiers(reading, groups) {
  const { id, municipality, province, region, country } = reading.place;
  const found = [];
  for (const key of [id, municipality !== id && municipality, country ?? province, region]) {
    for (const hit of groups.get(key) ?? []) if (!(hit.mask & reading.used)) found.push(hit);
  }
  for (const hit of found.sort(byLengthAndFit)) {
    // Two slips at once would make a place of almost any two words.
    if (hit.mask & reading.used || (hit.edits > 0 && reading.hit.edits > 0)) continue;
    reading.used |= hit.mask;
    reading.isQualified = true;
    reading.points += qualifierPoints(hit, reading.hit);
  }
}

function takeKindWords(reading, words) {
  let isAskedFor = false;
  for (let i = 0; i < words.length; i += 1) {
    const isUnfinished = words[i].begunKind === reading.place.kind && !(reading.used & (1 << i));
    if (words[i].kind !== reading.place.kind && !isUnfinished) continue;
    if (words[i].kind !== reading.place.kind) reading.points += POINTS.letterLeft;
    reading.used |= 1 << i;
    isAskedFor = true;
  }
  return isAskedFor;
}

function postcodePoints({ hit, place }, postcode, i) {
  const agrees = postcodeFits(postcode, place);
  return (agrees ? POINTS.postcodeAgrees : 0) + (i === hit.from - 1 ? POINTS.afterPostcode : 0);
}

function chargeForWordsLeft(reading, words) {
  for (let i = 0; i < words.length; i += 1) {
    if (reading.used & (1 << i)) continue;
    const { part, text, clause } = words[i];
    if (part === PART.postcode) {
      reading.points += postcodePoints(reading, text, i);
    } else if (part === PART.filler) {
      reading.points += POINTS.fillerLeft;
    } else if (part === PART.connective) {
      // At the end of a clause, LE and TO are provinces.
      if (words[i + 1]?.clause !== clause) reading.points += POINTS.fillerLeft;
    } else if (part === PART.plain && text.length === 1) {
      reading.points += POINTS.letterLeft;
    } else if (part === PART.plain || part === PART.opener) {
      if (part === PART.plain) reading.unexplained |= 1 << i;
      const isBefore = i < reading.hit.from || part === PART.opener;
      reading.points += isBefore ? POINTS.wordLeftBefore : POINTS.wordLeftAfter;
    }
  }
}

function goesOnOtherwise({ hit, unexplained }, words) {
  const isWeak =
    hit.cover !== COVER.all || hit.role === ROLE.laterWords || hit.role === ROLE.minorName;
  if (!unexplained || !isWeak) return false;
  const next = words.findIndex((word, i) => i >= hit.to && word.key);
  return words[next]?.clause === words[hit.from].clause && Boolean(unexplained & (1 << next));
}

const isAddressWord = ({ part }) =>
  part === PART.street || part === PART.label || part === PART.postcode;

const opensStreetLine = (word, { clause }) => word?.part === PART.opener && word.clause === clause;

function read(hit, words, qualifiers, isAddress) {
  const { place, weight } = recordAt(hit.row);
  const reading = { hit, place, points: weight + matchPoints(hit), used: hit.mask, unexplained: 0 };
  const first = words[hit.from];
  if (hit.role === ROLE.code && first.capitals) reading.points += POINTS.codeInCapitals;
  if (first.part === PART.label) reading.points += POINTS.nameInLabel;
  if (hit.from === 0 && isWholeName(hit) && opensStreetLine(words[hit.to], first)) {
    reading.points += POINTS.beforeStreetLine;
  }
  reading.isAskedFor = isTerminal(place) && takeKindWords(reading, words);
  if (isTerminal(place) && !reading.isAskedFor) {
    // "Genova Piazza Principe" only looks like an address.
    if (isAddress && hit.to - hit.from < words.length) reading.points += POINTS.terminalInAddress;
    else if (!isWholeName(hit)) reading.points += POINTS.terminalNotAskedFor;
  }
  if (hit.to - hit.from < words.length) {
    takeQualifiers(reading, qualifiers);
    chargeForWordsLeft(reading, words);
    if (goesOnOtherwise(reading, words)) reading.points += POINTS.nameGoesOnOtherwise;
  }
  return reading;
}

/**
 * The best reading for each place that was hit, best first, as `{place, hit, points, used,
 * unexplained, isQualified, isAskedFor}`. `used` and `unexplained` are bit masks of the words; the
 * last two say whether other words gave its surroundings, and its kind.
 */
export function rank(words, hits, areaHits) {
  const qualifiers = groupQualifiers(words, hits, areaHits);
  const isAddress = words.some(isAddressWord);
  const best = new Map();
  for (const hit of hits) {
    const reading = read(hit, words, qualifiers, isAddress);
    const rival = best.get(hit.row);
    if (!rival || reading.points > rival.points) best.set(hit.row, reading);
  }
  return [...best.values()].sort((a, b) => b.points - a.points || a.hit.row - b.hit.row);
}
