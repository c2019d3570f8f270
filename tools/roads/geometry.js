import Flatbush from 'flatbush';
import { distanceKm } from '../../core/src/places/distance.js';

const KM_PER_DEGREE = { lat: 111.2, lng: 80 };

/** A position on a flat map of Italy, in rough kilometres. */
export const flat = ({ lat, lng }) => [lng * KM_PER_DEGREE.lng, lat * KM_PER_DEGREE.lat];

/** The point at this share of the way from `a` to `b`. */
export const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});

/** A position as the graph stores it, to a thousandth of a degree. */
export const rounded = ({ lat, lng }) => ({
  lat: Math.round(lat * 1000) / 1000,
  lng: Math.round(lng * 1000) / 1000,
});

export const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Each item with the one after it. */
export const pairsOf = (items) => items.slice(1).map((item, i) => [items[i], item]);

export const lengthKm = (line) => sum(pairsOf(line).map(([a, b]) => distanceKm(a, b)));

/** Points at even steps of at most `mostKm` along a line, and the length of a step. */
export function evenSteps(line, mostKm) {
  const count = Math.max(1, Math.ceil(lengthKm(line) / mostKm));
  const stepKm = lengthKm(line) / count;
  const points = [line[0]];
  let passed = 0;
  for (const [a, b] of pairsOf(line)) {
    const km = distanceKm(a, b);
    while (points.length < count && points.length * stepKm < passed + km)
      points.push(between(a, b, (points.length * stepKm - passed) / km));
    passed += km;
  }
  return { points: [...points, line.at(-1)], stepKm };
}

const side = (a, b, c) =>
  Math.sign((b.lng - a.lng) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lng - a.lng));

export const segmentsCross = ([a, b], [c, d]) =>
  side(a, b, c) !== side(a, b, d) && side(c, d, a) !== side(c, d, b);

/** Makes a function that gives the `count` items nearest to a point, within `km`, nearest first. */
export function nearestAmong(items) {
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...flat(item));
  index.finish();
  return (point, { count = Infinity, km = Infinity, where = () => true }) =>
    index.neighbors(...flat(point), count, km, (i) => where(items[i])).map((i) => items[i]);
}
