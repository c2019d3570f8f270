// "Airport" or "Tuscany" alone names no place, so it suggests the best known places that it covers.
import { AREAS } from '../data/areas.js';
import { firstRows } from '../directory.js';
import { isTerminal } from '../labels.js';
import { maskOf } from './hits.js';
import { COVER, ROLE } from './key-index.js';
import { isWholeName } from './ranking.js';

const SUGGESTIONS = 8;
const MIN_LETTERS_OF_KIND = 4;

const remembered = new Map();

function bestKnown(key, test) {
  if (!remembered.has(key)) remembered.set(key, firstRows(SUGGESTIONS, test));
  return remembered.get(key);
}

function broadRows(words, areaHits) {
  const [{ kind: named, begunKind, text }] = words;
  const kind = named ?? (text.length >= MIN_LETTERS_OF_KIND && begunKind);
  if (kind && words.length === 1) return bestKnown(kind, (place) => place.kind === kind);
  const region = areaHits
    .filter((hit) => isWholeName(hit) && hit.to - hit.from === words.length)
    .map((hit) => AREAS[hit.row])
    .find((area) => area.level === 'region');
  if (!region) return [];
  return bestKnown(region.code, (place) => place.region === region.code && !isTerminal(place));
}

/** Hits for a query that is only a kind of place or a region. */
export function findBroadHits(words, areaHits) {
  const to = words.length;
  const cover = words[0].begunKind && !words[0].kind ? COVER.letters : COVER.all;
  const hit = { role: ROLE.laterWords, cover, edits: 0, from: 0, to, mask: maskOf(0, to) };
  return broadRows(words, areaHits).map((row) => ({ ...hit, row }));
}
