import lru from 'flru';
import { findPlace, rowOf } from '../places/directory.js';
import { once } from '../places/once.js';
import { DROP_OFFS } from './data/drop-offs.js';
import { GRAPH } from './data/graph.js';
import { decodeGraph, pointsAlong } from './graph.js';
import { routeFinder } from './search.js';

const graph = once(() => decodeGraph(GRAPH));
const finder = once(() => routeFinder(graph()));

// A path is a few hundred numbers and is only needed to draw, so far fewer are kept than totals.
const recentPaths = lru(50);
const recentTotals = lru(20000);

function remembered(cache, key, compute) {
  let value = cache.get(key);
  if (value === undefined) cache.set(key, (value = compute()));
  return value;
}

// Every road runs both ways, so a leg is searched from its lower row and serves for the way back.
const keyOf = (from, to) => (from < to ? `${from} ${to}` : `${to} ${from}`);

function exitsOf([from, to]) {
  const { nodeOfRow } = graph();
  const exits = remembered(recentPaths, keyOf(from, to), () =>
    finder()(nodeOfRow[Math.min(from, to)], nodeOfRow[Math.max(from, to)]),
  );
  return from < to ? exits : exits.map((exit) => exit ^ 1).reverse();
}

const totalOf = (leg) =>
  remembered(recentTotals, keyOf(...leg), () => {
    const { kms, efforts, isFerry } = graph();
    const total = { ...GRAPH.leg, ferry: false };
    for (const exit of exitsOf(leg)) {
      const link = exit >> 1;
      total.km += kms[link];
      if (isFerry(link)) total.ferry = true;
      else total.minutes += efforts[link];
    }
    return total;
  });

/** Pairs of rows from each place to the next, or null when one is unknown or all are the same. */
function legsOf(placeIds) {
  const rows = Array.isArray(placeIds) ? Array.from(placeIds, rowOf) : [];
  if (rows.includes(undefined)) return null;
  const legs = rows
    .slice(1)
    .map((row, i) => [rows[i], row])
    .filter(([from, to]) => from !== to);
  return legs.length > 0 ? legs : null;
}

/**
 * The road through these places in order, as whole `{km, minutes, ferry}`, without traffic and
 * leaving out the sea. Null when an id is unknown, or when the list never leaves one place.
 */
export function estimateRoute(placeIds) {
  const totals = legsOf(placeIds)?.map(totalOf);
  if (!totals) return null;
  const whole = (unit) => Math.max(1, Math.round(totals.reduce((sum, leg) => sum + leg[unit], 0)));
  return { km: whole('km'), minutes: whole('minutes'), ferry: totals.some((leg) => leg.ferry) };
}

/** The same road to draw, as stretches `{points: [[lat, lng]…], ferry}` by land and by sea. */
export function routeLine(placeIds) {
  const exits = legsOf(placeIds)?.flatMap(exitsOf);
  if (!exits) return null;
  const stretches = [];
  for (const exit of exits) {
    const points = pointsAlong(graph(), exit);
    const ferry = graph().isFerry(exit >> 1);
    if (stretches.at(-1)?.ferry === ferry) stretches.at(-1).points.push(...points.slice(1));
    else stretches.push({ points, ferry });
  }
  return stretches;
}

/** For a place that cars cannot reach, `{dropPlaceId, dropName}`: where people are dropped. Else null. */
export function carAccess(placeId) {
  const drop = findPlace(DROP_OFFS[placeId]);
  return drop && { dropPlaceId: drop.id, dropName: drop.name };
}
