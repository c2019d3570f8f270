// Writes core/src/roads/data. See docs/roads.md.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { placeRows } from '../../core/src/places/directory.js';
import { distanceKm } from '../../core/src/places/distance.js';
import { encodeNumbers, spatialOrder, toCodes, toUnsigned } from '../../core/src/roads/format.js';
import { decodeGraph } from '../../core/src/roads/graph.js';
import { costOf, featuresOf } from './costs.js';
import { dropOffs } from './curated.js';
import { pairsOf } from './geometry.js';
import * as network from './network.js';
import { reachLevels, usedLinks, withoutIdleJunctions } from './prune.js';
import { places } from './sources.js';
import { effortOf } from './trees.js';

const weights = JSON.parse(readFileSync(new URL('weights.json', import.meta.url)));
const folder = new URL('../../core/src/roads/data/', import.meta.url);

function write(name, credit, values) {
  const exports = Object.entries(values).map(
    ([key, value]) => `export const ${key} = ${JSON.stringify(value, null, 1)};\n`,
  );
  const text = `// Written by tools/roads. ${credit}\n${exports.join('')}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(new URL(`${name}.js`, folder), text);
  console.log(`${name}.js: ${(gzipSync(text).length / 1000).toFixed()} KB`);
}

const thousandths = ({ lat, lng }) => [Math.round(lat * 1000), Math.round(lng * 1000)];
const steps = (points) =>
  pairsOf(points.map(thousandths)).flatMap(([a, b]) => [b[0] - a[0], b[1] - a[1]].map(toUnsigned));

function inSpatialOrder(points) {
  const positions = points.map(thousandths);
  const [lats, lngs] = [0, 1].map((axis) => positions.map((position) => position[axis]));
  return Array.from(spatialOrder(lats, lngs), (number) => points[number]);
}

// Nodes are numbered so that neighbours have near numbers, and a link is kept with its lower end.
function encode(links) {
  const ends = new Set(links.flatMap(({ from, to }) => [from, to]));
  const junctions = inSpatialOrder(network.nodes.slice(places.length).filter((n) => ends.has(n)));
  const nodes = inSpatialOrder([...places, ...junctions]);
  const numbers = new Map(nodes.map((node, number) => [node, number]));
  const onward = nodes.map(() => []);
  for (const link of links) {
    const [a, b] = [numbers.get(link.from), numbers.get(link.to)];
    const bends = a < b ? link.bends : link.bends.toReversed();
    onward[Math.min(a, b)].push({ ...link, bends, start: Math.min(a, b), end: Math.max(a, b) });
  }
  const ordered = onward.flatMap((some) => some.sort((a, b) => a.end - b.end));
  const codes = ordered.map((link) => toCodes(link, distanceKm(link.from, link.to)));
  const gapOf = ({ start, end }, i) =>
    end - (ordered[i - 1]?.start === start ? ordered[i - 1].end : start);
  const bent = ordered.flatMap((link, number) => (link.bends.length ? [{ ...link, number }] : []));
  return {
    placeCount: places.length,
    leg: { km: weights.leg[0], minutes: weights.leg[1] },
    junctions: encodeNumbers(steps([{ lat: 0, lng: 0 }, ...junctions])),
    linkCounts: encodeNumbers(onward.map((some) => some.length)),
    linkEnds: encodeNumbers(ordered.map(gapOf)),
    detours: encodeNumbers(codes.map(({ detour }) => detour)),
    paces: encodeNumbers(codes.map(({ pace }) => pace)),
    bends: encodeNumbers(
      bent.flatMap(({ number, start, bends }, i) => [
        number - (bent[i - 1]?.number ?? 0),
        bends.length,
        ...steps([nodes[start], ...bends]),
      ]),
    ),
    reaches: '',
  };
}

const costed = network.links
  .map((link) => ({ ...link, ...costOf(link, featuresOf(link), weights) }))
  .map((link) => ({ ...link, effort: effortOf(link) }));
const stored = encode(withoutIdleJunctions(usedLinks(network.nodes, costed)));

// Reach must hold for the costs as they are stored, which are rounded.
const { nodeCount, starts, ends, efforts } = decodeGraph(stored, placeRows);
const storedLinks = Array.from(starts, (a, link) => ({ a, b: ends[link], effort: efforts[link] }));
stored.reaches = encodeNumbers(reachLevels(nodeCount, storedLinks));

console.log(`${nodeCount} nodes, ${storedLinks.length} links`);
write('graph', 'Data: Natural Earth, GeoNames (CC BY 4.0), GSHHG (LGPL).', { GRAPH: stored });
write('drop-offs', 'Model-written.', { DROP_OFFS: dropOffs });
