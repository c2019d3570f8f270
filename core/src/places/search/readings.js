import { findBroadHits } from './broad-hits.js';
import { credibleAmong } from './credible.js';
import { findGarbledHits, findHits, findHitsByEar, findMisspeltHits, maskOf } from './hits.js';
import { areaIndex, placeIndex } from './indexes.js';
import { isWellKnown, rank } from './ranking.js';

const MAX_POINTS_BEHIND = 52;

/** The likely readings of a query, best first. Typos are only looked for while there is doubt. */
export function readingsOf(words) {
  if (words.length === 0) return [];
  const index = placeIndex();
  const areaHits = findHits(areaIndex(), words);
  let hits = [...findHits(index, words), ...findBroadHits(words, areaHits)];
  const ranked = () => credibleAmong(rank(words, hits, areaHits), words, areaHits);
  let readings = ranked();

  function add(moreHits) {
    if (moreHits.length === 0) return;
    hits = hits.concat(moreHits);
    readings = ranked();
  }

  // A name that is spelt right may still be a slip for a better known one, unless it is well known.
  const everyWord = maskOf(0, words.length);
  const [best] = readings;
  if (!best || best.unexplained) {
    add(findMisspeltHits(index, words, (mask) => mask & (best?.unexplained ?? everyWord)));
  } else if (!isWellKnown(best)) {
    add(findMisspeltHits(index, words, (mask) => mask === best.hit.mask || mask === everyWord));
  }
  if (!best || !isWellKnown(best)) add(findHitsByEar(index, words));
  if (!readings[0] || readings[0].unexplained) add(findGarbledHits(index, words));

  return readings.filter(({ points }) => points >= readings[0].points - MAX_POINTS_BEHIND);
}
