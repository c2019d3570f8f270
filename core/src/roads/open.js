import lru from 'flru';
import { once } from '../places/once.js';
import { DROP_OFFS } from './data/drop-offs.js';
import { GRAPH } from './data/graph.js';
import { decodeGraph, pointsAlong } from './graph.js';
import { routeFinder } from './search.js';

// A path is a few hundred numbers and is only needed to draw, so far fewer are kept than totals.
const REMEMBERED = { paths: 50, totals: 20000 };

// Every road runs both ways, so a leg is worked out from its lower row and serves for the way back.
function perLeg(count, compute) {
  const cache = lru(count);
  return (leg) => {
    const [low, high] = [Math.min(...leg), Math.max(...leg)];
    const key = `${low} ${high}`;
    if (!cache.has(key)) cache.set(key, compute([low, high]));
    return cache.get(key);
  };
}

/**
 * The road functions over the place directory's exports. These are passed in because the web build
 * would put a directory that two lazy chunks import into the first screen's scripts.
 */
export function openRoads({ findPlace, placeRows }) {
  const graph = once(() => decodeGraph(GRAPH, placeRows));
  const finder = once(() => routeFinder(graph()));

  const pathOf = perLeg(REMEMBERED.paths, (leg) =>
    finder()(...leg.map((row) => graph().nodeOfRow[row])),
  );
  const exitsOf = ([from, to]) =>
    from < to
      ? pathOf([from, to])
      : pathOf([from, to])
          .map((exit) => exit ^ 1)
          .reverse();

  const totalOf = perLeg(REMEMBERED.totals, (leg) => {
    const { kms, efforts, isFerry } = graph();
    const total = { ...GRAPH.leg, ferry: false };
    for (const exit of pathOf(leg)) {
      const link = exit >> 1;
      total.km += kms[link];
      if (isFerry(link)) total.ferry = true;
      else total.minutes += efforts[link];
    }
    return total;
  });

  // Pairs of rows from each place to the next, or null when one is unknown or all are the same.
  function legsOf(placeIds) {
    const rows = Array.isArray(placeIds) ? Array.from(placeIds, placeRows.rowOf) : [];
    if (rows.includes(undefined)) return null;
    const legs = rows
      .slice(1)
      .map((row, i) => [rows[i], row])
      .filter(([from, to]) => from !== to);
    return legs.length > 0 ? legs : null;
  }

  function portsLeftBetween(...placeIds) {
    const { isFerry, exitTo, rowOfNode } = graph();
    return (legsOf(placeIds)?.flatMap(exitsOf) ?? [])
      .filter((exit) => isFerry(exit >> 1))
      .map((exit) => placeRows.recordAt(rowOfNode[exitTo[exit ^ 1]]).place);
  }

  return {
    /**
     * The road through these places in order, as whole `{km, minutes, ferry}`, without traffic and
     * leaving out the sea. Null when an id is unknown, or when the list never leaves one place.
     */
    estimateRoute(placeIds) {
      const totals = legsOf(placeIds)?.map(totalOf);
      if (!totals) return null;
      const whole = (unit) =>
        Math.max(1, Math.round(totals.reduce((sum, leg) => sum + leg[unit], 0)));
      return { km: whole('km'), minutes: whole('minutes'), ferry: totals.some((leg) => leg.ferry) };
    },

    /** The same road to draw, as stretches `{points: [[lat, lng]…], ferry}` by land and by sea. */
    routeLine(placeIds) {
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
    },

    /**
     * Where people are dropped for a place that cars cannot reach, or null for any other. Given
     * where they come from, an island's is the port that their route sails from.
     */
    carAccess(placeId, fromPlaceId) {
      const usual = findPlace(DROP_OFFS[placeId]);
      if (!usual) return null;
      const ports = usual.kind === 'port' ? portsLeftBetween(fromPlaceId, placeId) : [];
      const sailsFromUsual = ports.some((port) => port.municipality === usual.municipality);
      const drop = sailsFromUsual ? usual : (ports.at(-1) ?? usual);
      return { dropPlaceId: drop.id, dropName: drop.name };
    },
  };
}
