import { storedArea } from './area-table.js';
import { KINDS, PLACES } from './data/places.js';
import { STATION_POSITIONS } from './data/stations.js';
import { once } from './once.js';

const MAIN_AIRPORT_COUNT = 10;

// One line per place, best known first. A line is parsed when it is first needed.
const lines = once(() => PLACES.split('\n'));
const records = once(() => new Array(lines().length));
const rowsById = once(
  () => new Map(lines().map((line, row) => [line.slice(0, line.indexOf('|')), row])),
);

export const placeCount = () => lines().length;

function parseLine(line) {
  const [id, kindNumber, name, parent, lat, lng, weight, size] = line.split('|');
  const kind = KINDS[kindNumber];
  const country = storedArea('country', parent);
  const municipality = country ? null : parent || id;
  const province = country ? null : storedArea('province', municipality.slice(0, 3));
  const position = lat ? [lat, lng] : STATION_POSITIONS[id];
  const place = {
    id,
    kind,
    name,
    municipality,
    province: province?.code ?? null,
    provinceAbbr: province?.abbr ?? null,
    region: province?.region ?? null,
    lat: position[0] / 1000,
    lng: position[1] / 1000,
  };
  if (kind === 'airport') place.iata = id.slice(-3).toUpperCase();
  if (country) place.country = country.name;
  return { place, weight: Number(weight), size: Number(size) };
}

/**
 * The `{place, weight, size}` in a row. `size` is ten times the logarithm of the population;
 * `weight`, on the same scale, is how likely the place is to be asked for. Records are shared:
 * copy the place before handing it out.
 */
export const recordAt = (row) => (records()[row] ??= parseLine(lines()[row]));

/** The first `count` rows whose place passes `test`, best known first. */
export function firstRows(count, test) {
  const rows = [];
  for (let row = 0; row < placeCount() && rows.length < count; row += 1) {
    if (test(recordAt(row).place)) rows.push(row);
  }
  return rows;
}

/** The place with this id, or null. */
export function findPlace(id) {
  const row = rowsById().get(id);
  return row === undefined ? null : { ...recordAt(row).place };
}

/** The busiest Italian airports, busiest first. */
export function mainAirports() {
  const rows = firstRows(MAIN_AIRPORT_COUNT, (place) => place.iata && !place.country);
  return rows.map((row) => ({ ...recordAt(row).place }));
}
