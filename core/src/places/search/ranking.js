// A reading takes one hit as the place's name and accounts for the other words: they say where the
// place lies, or what kind it is, or they are left over as the street line. Points are on the scale
// of a place's weight, where ten points are a tenfold population.
import { AREAS, REGIONS_BY_POSTCODE } from '../data/areas.js';
import { recordAt } from '../directory.js';
import { isTerminal } from '../labels.js';
import { COVER, ROLE } from './key-index.js';
import { PART } from './query.js';

// By role, then by cover: the whole key, its first words, its first letters.
const MATCH_POINTS = {
  [ROLE.name]: [14, -12, -20],
  [ROLE.minorName]: [0, -14, -20],
  [ROLE.laterWords]: [-18, -24, -32],
  [ROLE.code]: [-6],
};
const POINTS = {
  edit: -32,
  codeInCapitals: 30,
  qualifier: -3,
  unfinishedQualifier: -14,
  afterPostcode: 15,
  postcodeAgrees: 25,
  terminalNotAskedFor: -8,
  terminalInAddress: -25,
  nameInLabel: -48,
  // Above the gap between a village and a city, so that "Vallepietra, Roma" is the village.
  wordLeftBefore: -48,
  wordLeftAfter: -58,
  // "Centro" is worth a little to a name that has it.
  fillerLeft: -10,
};

/** How well a hit matches its name, whichever place that is. */
export const matchPoints = ({ role, cover, edits }) =>
  MATCH_POINTS[role][cover] + edits * POINTS.edit;

function addTo(groups, key, hit) {
  const group = groups.get(key);
  if (group) group.push(hit);
  else groups.set(key, [hit]);
}

// The hits that can say where a place lies, under the id, code or name that its record carries.
function groupQualifiers(words, hits, areaHits) {
  const qualifiers = new Map();
  if (words.length === 1) return qualifiers;
  for (const hit of hits) addTo(qualifiers, recordAt(hit.row).place.id, hit);
  for (const hit of areaHits) {
    const { level, code, name } = AREAS[hit.row];
    addTo(qualifiers, level === 'country' ? name : code, hit);
  }
  return qualifiers;
}

function qualify(reading, hits, words) {
  if (!hits) return;
  // Hits come shortest first, and "Reggio Calabria" must win over its "Reggio".
  for (let i = hits.length - 1; i >= 0; i -= 1) {
    const { mask, cover, edits, from } = hits[i];
    if ((mask & ~reading.used) === 0 || words[from].part === PART.label) continue;
    if (mask & reading.hit.mask && (edits > 0 || cover === COVER.letters)) continue;
    reading.used |= mask;
    reading.points += cover === COVER.letters ? POINTS.unfinishedQualifier : POINTS.qualifier;
    reading.points += edits * POINTS.edit;
  }
}

function accountForWords(reading, words) {
  const { hit, place } = reading;
  let askedFor = false;
  let inAddress = false;
  for (let i = 0; i < words.length; i += 1) {
    const { part, kind, begunKind, text } = words[i];
    const bit = 1 << i;
    if (kind === place.kind) {
      askedFor = true;
      reading.used |= bit;
    }
    if (reading.used & bit) continue;
    if (begunKind === place.kind) {
      reading.used |= bit;
      reading.points += POINTS.unfinishedQualifier;
    } else if (part === PART.postcode) {
      inAddress = true;
      if (i === hit.from - 1) reading.points += POINTS.afterPostcode;
      if (REGIONS_BY_POSTCODE[text.slice(0, 2)]?.includes(place.region)) {
        reading.points += POINTS.postcodeAgrees;
      }
    } else if (part === PART.plain || part === PART.opener) {
      if (part === PART.plain) reading.unexplained |= bit;
      else inAddress = true;
      reading.points += i < hit.from ? POINTS.wordLeftBefore : POINTS.wordLeftAfter;
    } else if (part === PART.filler || (part === PART.connective && i === words.length - 1)) {
      reading.points += POINTS.fillerLeft;
    } else if (part === PART.street) {
      inAddress = true;
    }
  }
  if (isTerminal(place) && !askedFor) {
    reading.points += inAddress ? POINTS.terminalInAddress : POINTS.terminalNotAskedFor;
  }
}

function read(hit, words, qualifiers) {
  const { place, weight } = recordAt(hit.row);
  const reading = { hit, place, points: weight + matchPoints(hit), used: hit.mask, unexplained: 0 };
  const first = words[hit.from];
  if (hit.role === ROLE.code && first.capitals) reading.points += POINTS.codeInCapitals;
  if (first.part === PART.label) reading.points += POINTS.nameInLabel;
  if (hit.to - hit.from < words.length) {
    qualify(reading, qualifiers.get(place.country ?? place.province), words);
    qualify(reading, qualifiers.get(place.region), words);
    qualify(reading, qualifiers.get(place.id), words);
    if (place.municipality !== place.id) {
      qualify(reading, qualifiers.get(place.municipality), words);
    }
  }
  accountForWords(reading, words);
  return reading;
}

/**
 * The best reading for each place that was hit, best first, as `{place, hit, points, used,
 * unexplained}`; the last two are bit masks of the words.
 */
export function rank(words, hits, areaHits) {
  const qualifiers = groupQualifiers(words, hits, areaHits);
  const best = new Map();
  for (const hit of hits) {
    const reading = read(hit, words, qualifiers);
    if (!(best.get(hit.row)?.points >= reading.points)) best.set(hit.row, reading);
  }
  return [...best.values()].sort((a, b) => b.points - a.points || a.hit.row - b.hit.row);
}
