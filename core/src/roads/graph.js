// Unpacks the stored graph into typed arrays. Plain loops, as a phone interprets this code.
import {
  decodeNumbers,
  FERRY_PACE,
  ferryEffort,
  kmOf,
  minutesOf,
  REACH_MINUTES,
  spatialOrder,
  toSigned,
} from './format.js';

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180000;

// The directory's places come first, by row, and then the junctions.
function storedPositions(stored, { placeCount, thousandthsAt }) {
  if (stored.placeCount !== placeCount())
    throw new Error('The road graph was built for another directory. Rebuild it in tools/roads.');
  const steps = decodeNumbers(stored.junctions);
  const count = stored.placeCount + steps.length / 2;
  const [lats, lngs] = [new Int32Array(count), new Int32Array(count)];
  for (let row = 0; row < stored.placeCount; row += 1) {
    const position = thousandthsAt(row);
    lats[row] = position[0];
    lngs[row] = position[1];
  }
  for (let i = stored.placeCount, at = 0, lat = 0, lng = 0; i < count; i += 1) {
    lats[i] = lat += toSigned(steps[at++]);
    lngs[i] = lng += toSigned(steps[at++]);
  }
  return { lats, lngs };
}

// `x`, `y` and `z` are kilometres from the centre of the Earth, so a distance needs no trigonometry.
function decodeNodes(stored, directory) {
  const { lats, lngs } = storedPositions(stored, directory);
  const storedAt = spatialOrder(lats, lngs);
  const nodeCount = storedAt.length;
  const levels = decodeNumbers(stored.reaches);
  const [x, y, z, reaches] = [0, 0, 0, 0].map(() => new Float64Array(nodeCount));
  const nodeOfRow = new Uint16Array(nodeCount);
  for (let node = 0; node < nodeCount; node += 1) {
    const at = storedAt[node];
    const fromAxis = EARTH_RADIUS_KM * Math.cos(lats[at] * RADIANS);
    x[node] = fromAxis * Math.cos(lngs[at] * RADIANS);
    y[node] = fromAxis * Math.sin(lngs[at] * RADIANS);
    z[node] = EARTH_RADIUS_KM * Math.sin(lats[at] * RADIANS);
    reaches[node] = REACH_MINUTES[levels[node]];
    nodeOfRow[at] = node;
  }
  const thousandthsOf = (node) => [lats[storedAt[node]], lngs[storedAt[node]]];
  return { nodeCount, x, y, z, reaches, nodeOfRow, rowOfNode: storedAt, thousandthsOf };
}

function decodeLinks(stored, { nodeCount, x, y, z }) {
  const [counts, gaps, detours, paces] = ['linkCounts', 'linkEnds', 'detours', 'paces'].map((key) =>
    decodeNumbers(stored[key]),
  );
  const [starts, ends] = [new Uint16Array(gaps.length), new Uint16Array(gaps.length)];
  const [kms, efforts] = [new Float64Array(gaps.length), new Float64Array(gaps.length)];
  for (let start = 0, link = 0; start < nodeCount; start += 1) {
    for (let last = link + counts[start], end = start; link < last; link += 1) {
      end += gaps[link];
      const dx = x[end] - x[start];
      const dy = y[end] - y[start];
      const dz = z[end] - z[start];
      const straightKm = Math.sqrt(dx * dx + dy * dy + dz * dz);
      starts[link] = start;
      ends[link] = end;
      if (paces[link] === FERRY_PACE) efforts[link] = ferryEffort(straightKm);
      else {
        kms[link] = kmOf(detours[link], straightKm);
        efforts[link] = minutesOf(paces[link], kms[link]);
      }
    }
  }
  return { starts, ends, kms, efforts, isFerry: (link) => paces[link] === FERRY_PACE };
}

// The ways out of a node form a chain: `firstExit[node]`, then `nextExit[exit]`, until -1. Exit
// 2n runs along link n, and exit 2n + 1 against it.
function chainExits({ nodeCount }, { starts, ends }) {
  const firstExit = new Int32Array(nodeCount).fill(-1);
  const nextExit = new Int32Array(2 * starts.length);
  const exitTo = new Uint16Array(2 * starts.length);
  for (let exit = 0; exit < nextExit.length; exit += 2) {
    const start = starts[exit >> 1];
    const end = ends[exit >> 1];
    nextExit[exit] = firstExit[start];
    nextExit[exit + 1] = firstExit[end];
    firstExit[start] = exit;
    firstExit[end] = exit + 1;
    exitTo[exit] = end;
    exitTo[exit + 1] = start;
  }
  return { firstExit, nextExit, exitTo };
}

// By link, the steps north and east from its start through each of its bends.
function decodeBends(stored) {
  const numbers = decodeNumbers(stored.bends);
  const bends = new Map();
  for (let at = 0, link = 0; at < numbers.length; at += 2 + 2 * numbers[at + 1]) {
    link += numbers[at];
    bends.set(link, numbers.subarray(at + 2, at + 2 + 2 * numbers[at + 1]));
  }
  return bends;
}

/** The nodes and links of a stored graph, over the directory's rows. The effort of a road is its minutes. */
export function decodeGraph(stored, directory) {
  const nodes = decodeNodes(stored, directory);
  const links = decodeLinks(stored, nodes);
  return { ...nodes, ...links, ...chainExits(nodes, links), bends: decodeBends(stored) };
}

/** The `[lat, lng]` points of an exit, from the node that it leaves to the one that it reaches. */
export function pointsAlong({ starts, ends, bends, thousandthsOf }, exit) {
  const link = exit >> 1;
  const points = [thousandthsOf(starts[link])];
  const steps = bends.get(link) ?? [];
  for (let i = 0; i < steps.length; i += 2) {
    const [lat, lng] = points.at(-1);
    points.push([lat + toSigned(steps[i]), lng + toSigned(steps[i + 1])]);
  }
  points.push(thousandthsOf(ends[link]));
  if (exit & 1) points.reverse();
  return points.map(([lat, lng]) => [lat / 1000, lng / 1000]);
}
