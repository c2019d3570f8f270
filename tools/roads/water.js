// Tells land from water on a grid of about 200 m, and leads lines round the water.
import FlatQueue from 'flatqueue';
import { distanceKm } from '../../core/src/places/distance.js';
import { outlines } from '../../core/src/places/outline.js';
import { between, pairsOf, rounded } from './geometry.js';
import { FRAME, shapesIn } from './sources.js';

const CELL = 0.002;
const WIDTH = Math.round((FRAME.east - FRAME.west) / CELL);
const HEIGHT = Math.round((FRAME.north - FRAME.south) / CELL);
const SHORE_CELLS = 12;
const SAMPLE_KM = 0.1;
const MOST_WET_KM = 0.3;
// Land that the outline map draws as water is avoided where that costs little.
const OFF_OUTLINE_COST = 1.6;

const columnOf = (lng) => (lng - FRAME.west) / CELL;
const rowOf = (lat) => (lat - FRAME.south) / CELL;
const cellOf = ({ lat, lng }) => Math.floor(rowOf(lat)) * WIDTH + Math.floor(columnOf(lng));
const centreOf = (cell) => ({
  lat: FRAME.south + (Math.floor(cell / WIDTH) + 0.5) * CELL,
  lng: FRAME.west + ((cell % WIDTH) + 0.5) * CELL,
});

function paint(grid, rings, value) {
  const crossings = new Map();
  for (const [a, b] of rings.flatMap(pairsOf)) {
    const [low, high] = [rowOf(Math.min(a.lat, b.lat)), rowOf(Math.max(a.lat, b.lat))];
    for (let y = Math.max(0, Math.ceil(low - 0.5)); y + 0.5 < Math.min(high, HEIGHT); y += 1) {
      const { lng } = between(a, b, (y + 0.5 - rowOf(a.lat)) / (rowOf(b.lat) - rowOf(a.lat)));
      if (!crossings.has(y)) crossings.set(y, []);
      crossings.get(y).push(Math.min(WIDTH, Math.max(0, Math.round(columnOf(lng)))));
    }
  }
  for (const [y, columns] of crossings) {
    columns.sort((a, b) => a - b);
    for (let i = 1; i < columns.length; i += 2)
      grid.fill(value, y * WIDTH + columns[i - 1], y * WIDTH + columns[i]);
  }
}

// Each cell has the number of its land mass, or 0 for water.
const masses = new Uint16Array(WIDTH * HEIGHT);
let massCount = 0;
for (const [level, isLand] of Object.entries({ L1: true, L2: false, L3: true })) {
  for (const { lines } of await shapesIn(`gshhs/f/GSHHS_f_${level}.shp`))
    paint(masses, lines, isLand ? (massCount += 1) : 0);
}

const drawnAsLand = new Uint8Array(WIDTH * HEIGHT);
for (const [layer, value] of Object.entries({ neighbours: 1, provinces: 1, lakes: 0 })) {
  for (const { rings } of outlines()[layer]) {
    const lines = rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng })));
    paint(drawnAsLand, lines, value);
  }
}

function nearestLandCell(point) {
  const cell = cellOf(point);
  if (masses[cell]) return cell;
  const offsets = Array.from({ length: 2 * SHORE_CELLS + 1 }, (_, i) => i - SHORE_CELLS);
  return offsets
    .flatMap((y) => offsets.map((x) => cell + y * WIDTH + x))
    .filter((near) => masses[near])
    .sort((a, b) => distanceKm(point, centreOf(a)) - distanceKm(point, centreOf(b)))[0];
}

/** The number of the land mass that a point is on or beside, or 0 out at sea. */
export const landMassAt = (point) => masses[nearestLandCell(point)] ?? 0;

/** The point itself, or the nearest land when it lies just off the shore. */
export function ashore(point) {
  const cell = nearestLandCell(point);
  return cell === undefined || cell === cellOf(point) ? point : centreOf(cell);
}

function isDry(a, b, mostWetKm) {
  const count = Math.ceil(distanceKm(a, b) / SAMPLE_KM);
  let [wetKm, offOutlineKm] = [0, 0];
  for (let i = 1; i < count; i += 1) {
    const cell = cellOf(between(a, b, i / count));
    if (!masses[cell]) wetKm += SAMPLE_KM;
    if (!drawnAsLand[cell]) offOutlineKm += SAMPLE_KM;
  }
  return wetKm <= mostWetKm && offOutlineKm <= 4 * MOST_WET_KM;
}

const STEPS = [-1, 0, 1]
  .flatMap((y) => [-1, 0, 1].map((x) => [y * WIDTH + x, Math.hypot(x * 0.16, y * 0.222)]))
  .filter(([step]) => step !== 0);

function cellsOverLand(start, end, mostKm) {
  const goal = centreOf(end);
  const reached = new Map([[start, { cost: 0, km: 0 }]]);
  const queue = new FlatQueue();
  queue.push(start, 0);
  while (queue.length > 0 && queue.peek() !== end) {
    const cell = queue.pop();
    const here = reached.get(cell);
    if (here.isLeft) continue;
    here.isLeft = true;
    for (const [step, km] of STEPS) {
      const next = cell + step;
      const cost = here.cost + km * (drawnAsLand[next] ? 1 : OFF_OUTLINE_COST);
      if (!masses[next] || cost >= reached.get(next)?.cost) continue;
      const kmLeft = distanceKm(centreOf(next), goal);
      if (here.km + km + kmLeft > mostKm) continue;
      reached.set(next, { cost, km: here.km + km, from: cell });
      queue.push(next, cost + kmLeft);
    }
  }
  if (queue.length === 0) return null;
  const cells = [];
  for (let cell = end; cell !== undefined; cell = reached.get(cell).from) cells.unshift(cell);
  return cells;
}

/** The bends that keep a line from `a` to `b` on land, or null if it would exceed `mostKm`. */
export function bendsRoundWater(a, b, mostKm) {
  if (isDry(a, b, MOST_WET_KM)) return [];
  const [start, end] = [a, b].map(nearestLandCell);
  const cells = start && masses[start] === masses[end] && cellsOverLand(start, end, mostKm);
  if (!cells) return null;
  const way = [a, ...cells.map(centreOf), b];
  const bends = [];
  for (let at = 0; at < way.length - 1;) {
    const from = way[at];
    at = Math.max(
      at + 1,
      way.findLastIndex((point) => isDry(from, point, MOST_WET_KM / 2)),
    );
    bends.push(rounded(way[at]));
  }
  return bends.slice(0, -1);
}
