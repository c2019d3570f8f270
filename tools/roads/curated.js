// Reads the curated lists, and finds the places that they name.
import { distanceKm } from '../../core/src/places/distance.js';
import { curatedRows, places } from './sources.js';

const POINT = /^([\d.]+),([\d.]+)$/;
const COST = /^([\d.]+)\/([\d.]+)$/;

const namesakes = new Map();
for (const place of places)
  namesakes.set(place.name, [...(namesakes.get(place.name) ?? []), place]);

const unknown = new Set();

function candidatesOf(field) {
  const [, lat, lng] = field.match(POINT) ?? [];
  if (lat) return [{ lat: Number(lat), lng: Number(lng) }];
  if (!namesakes.has(field)) unknown.add(field);
  return namesakes.get(field) ?? [];
}

// Of several places of one name, a row means the one nearest to the others that it names.
function pointsOf(fields) {
  const candidates = fields.map(candidatesOf);
  const certain = candidates.filter((some) => some.length === 1).flat();
  const away = (place) => Math.min(1e4, ...certain.map((other) => distanceKm(place, other)));
  return candidates.map((some) => some.toSorted((a, b) => away(a) - away(b))[0] ?? {});
}

/** The stretches of a row from place to place, as `{from, to, bends, km, minutes}`. */
function stretchesOf(row) {
  const points = pointsOf(row.filter((field) => !COST.test(field)));
  const stretches = [];
  let stretch = { from: points.shift(), bends: [] };
  for (const field of row.slice(1)) {
    const [, km, minutes] = field.match(COST) ?? [];
    if (km) Object.assign(stretch, { km: Number(km), minutes: Number(minutes) });
    else if (POINT.test(field)) stretch.bends.push(points.shift());
    else {
      stretches.push({ ...stretch, to: points[0] });
      stretch = { from: points.shift(), bends: [] };
    }
  }
  return stretches;
}

/** The places of a list, as one group for each name in it. */
function groupsOf(fields) {
  if (fields[0] === 'only') return pointsOf(fields.slice(1)).map((place) => [place]);
  return pointsOf(fields).map((town) =>
    places.filter((place) => place.municipality === town.municipality),
  );
}

export const fastRoads = curatedRows('fast-roads').map(([kind, , ...fields]) => ({
  kind,
  line: pointsOf(fields),
}));
export const slowRoads = curatedRows('slow-roads').flatMap(stretchesOf);
export const ferries = curatedRows('ferries').flatMap(stretchesOf);
export const ridges = curatedRows('ridges').map(([, ...fields]) => pointsOf(fields));

/** For each closed place, the group of places within which minor roads may still join it. */
export const closedGroups = new Map(
  curatedRows('closed')
    .flatMap(groupsOf)
    .flatMap((group) => group.map((place) => [place, group])),
);

/** The id of the usual place to be dropped, by the id of a car-free place. */
export const dropOffs = Object.fromEntries(
  curatedRows('car-free').flatMap(([drop, ...fields]) =>
    groupsOf(fields)
      .flat()
      .map(({ id }) => [id, pointsOf([drop, fields.at(-1)])[0].id]),
  ),
);

if (unknown.size > 0) throw new Error(`The directory has no ${[...unknown].join(', ')}`);
