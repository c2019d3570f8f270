import { findArea, listAreas, municipalityArea } from '../areas.js';
import { AREAS } from '../data/areas.js';
import { placeCount, recordAt } from '../directory.js';
import { once } from '../once.js';
import { findGarbledHits, findHits, findMisspeltHits } from './hits.js';
import { areaIndex } from './indexes.js';
import { ROLE } from './key-index.js';
import { readQuery } from './query.js';
import { matchPoints } from './ranking.js';
import { readingsOf } from './readings.js';

const MAX_MUNICIPALITIES = 20;
const POINTS_FOR_ABBREVIATION = 25;

const largestMunicipalities = once(() =>
  Array.from({ length: placeCount() }, (_, row) => recordAt(row))
    .filter(({ place }) => place.kind === 'municipality')
    .sort((a, b) => b.size - a.size)
    .slice(0, MAX_MUNICIPALITIES),
);

// A locality stands for its municipality, so "Mestre" finds Venezia.
function municipalityCodes(words) {
  return readingsOf(words)
    .filter(({ place }) => place.kind === 'municipality' || place.kind === 'locality')
    .slice(0, MAX_MUNICIPALITIES)
    .map(({ place }) => place.municipality);
}

const areaPoints = (hit) =>
  matchPoints(hit) + (hit.role === ROLE.code ? POINTS_FOR_ABBREVIATION : 0);

function regionOrProvinceCodes(level, words) {
  const ofLevel = (hits) => hits.filter((hit) => AREAS[hit.row].level === level);
  let hits = ofLevel(findHits(areaIndex(), words));
  if (hits.length === 0) hits = ofLevel(findMisspeltHits(areaIndex(), words, () => true));
  if (hits.length === 0) hits = ofLevel(findGarbledHits(areaIndex(), words));
  const longest = Math.max(...hits.map((hit) => hit.to - hit.from));
  return hits
    .filter((hit) => hit.to - hit.from === longest)
    .sort((a, b) => areaPoints(b) - areaPoints(a) || a.row - b.row)
    .map((hit) => AREAS[hit.row].code);
}

/**
 * The areas of a level for what was typed, best first. With nothing typed: every region, every
 * province, or the largest municipalities.
 */
export function searchAreas(level, text) {
  const isMunicipality = level === 'municipality';
  if (typeof text !== 'string' || text.trim() === '') {
    if (!isMunicipality) return listAreas(level);
    return largestMunicipalities().map(({ place }) => municipalityArea(place));
  }
  const words = readQuery(text);
  const codes = isMunicipality ? municipalityCodes(words) : regionOrProvinceCodes(level, words);
  return [...new Set(codes)].map((code) => findArea(level, code));
}
