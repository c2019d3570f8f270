import { firstRows } from '../directory.js';
import { findHits, findMisspeltHits, maskOf } from './hits.js';
import { areaIndex, placeIndex } from './indexes.js';
import { COVER, ROLE } from './key-index.js';
import { readQuery } from './query.js';
import { rank } from './ranking.js';
import { streetLine } from './street-line.js';

const MAX_RESULTS = 8;
const MAX_POINTS_BEHIND = 62;

const rowsByKind = new Map();

// "Airport" alone suggests the main airports.
function kindHits(words) {
  const [word] = words;
  const kind = words.length === 1 && (word.kind ?? (word.text.length > 3 && word.begunKind));
  if (!kind) return [];
  if (!rowsByKind.has(kind)) {
    rowsByKind.set(
      kind,
      firstRows(MAX_RESULTS, (place) => place.kind === kind),
    );
  }
  const hit = { role: ROLE.laterWords, cover: COVER.letters, edits: 0, from: 0, to: 1, mask: 1 };
  return rowsByKind.get(kind).map((row) => ({ ...hit, row }));
}

const isWholeName = ({ role, cover }) => role === ROLE.name && cover === COVER.all;

/** Every reading of the words, best first. Typos are only looked for while there is doubt. */
export function readingsOf(words) {
  const index = placeIndex();
  const areaHits = words.length > 1 ? findHits(areaIndex(), words) : [];
  let hits = [...findHits(index, words), ...kindHits(words)];
  let readings = rank(words, hits, areaHits);

  function addMisspelt(edits, wanted) {
    const misspelt = findMisspeltHits(index, words, edits, wanted);
    if (misspelt.length === 0) return;
    hits = hits.concat(misspelt);
    readings = rank(words, hits, areaHits);
  }

  const everyWord = maskOf(0, words.length);
  const [best] = readings;
  if (!best || best.unexplained) {
    addMisspelt(1, (mask) => mask & (best?.unexplained ?? everyWord));
  } else if (!isWholeName(best.hit)) {
    addMisspelt(1, (mask) => mask === best.hit.mask || mask === everyWord);
  }
  if (!readings[0] || readings[0].unexplained) addMisspelt(2, (mask) => mask === everyWord);

  const floor = readings[0]?.points - MAX_POINTS_BEHIND;
  return readings.filter((reading) => reading.points >= floor);
}

/** Up to eight places for what was typed, best first. `detail` keeps the street or hotel. */
export function searchPlaces(text) {
  const words = readQuery(text);
  if (words.length === 0) return [];
  return readingsOf(words)
    .slice(0, MAX_RESULTS)
    .map((reading) => {
      const detail = streetLine(text, words, reading);
      return detail ? { ...reading.place, detail } : { ...reading.place };
    });
}
