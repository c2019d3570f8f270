import { storedArea } from './area-table.js';
import { COLUMNS, KINDS, NAMES, OWN_IDS } from './data/places.js';
import { STATION_POSITIONS } from './data/stations.js';
import { once } from './once.js';
import { slug } from './search/normalise.js';

const MAIN_AIRPORT_COUNT = 10;

// One row per place, best known first, stored by column because that compresses best. A row is
// decoded when it is first needed.
const names = once(() => NAMES.split('\n'));
const records = once(() => new Array(placeCount()));
const rowsById = new Map(Object.entries(OWN_IDS).map(([row, id]) => [id, Number(row)]));

const cell = ({ width, cells }, row) => cells.slice(row * width, (row + 1) * width);
const number = (column, row) => parseInt(cell(column, row), 36);

export const placeCount = () => COLUMNS.kind.cells.length;

/** The `[lat, lng]` of a row in thousandths of a degree, without decoding the rest of it. */
export const thousandthsAt = (row) =>
  STATION_POSITIONS[OWN_IDS[row]] ?? [
    number(COLUMNS.lat, row) + COLUMNS.lat.origin,
    number(COLUMNS.lng, row),
  ];

function decodeRow(row) {
  const kind = KINDS[COLUMNS.kind.cells[row]];
  const name = names()[row];
  const within = cell(COLUMNS.within, row).trim();
  const country = within.length === 2 && storedArea('country', within);
  const province = country ? null : storedArea('province', within.slice(0, 3));
  const id = kind === 'municipality' ? within : (OWN_IDS[row] ?? `${within}-${slug(name)}`);
  const [lat, lng] = thousandthsAt(row);
  const place = {
    id,
    kind,
    name,
    municipality: country ? null : within,
    province: province?.code ?? null,
    provinceAbbr: province?.abbr ?? null,
    region: province?.region ?? null,
    lat: lat / 1000,
    lng: lng / 1000,
  };
  if (kind === 'airport') place.iata = id.slice(-3).toUpperCase();
  if (country) place.country = country.name;
  return { place, weight: number(COLUMNS.weight, row), size: number(COLUMNS.size, row) };
}

/**
 * The `{place, weight, size}` in a row. `size` is ten times the logarithm of the population;
 * `weight`, on the same scale, is how likely the place is to be asked for. Records are shared:
 * copy the place before handing it out.
 */
export const recordAt = (row) => (records()[row] ??= decodeRow(row));

/** The first `count` rows whose place passes `test`, best known first. */
export function firstRows(count, test) {
  const rows = [];
  for (let row = 0; row < placeCount() && rows.length < count; row += 1) {
    if (test(recordAt(row).place)) rows.push(row);
  }
  return rows;
}

// The id of a municipality or a locality begins with the municipality's code.
function learnIdsWithin(code) {
  if (!/^\d{6}$/.test(code) || rowsById.has(code)) return;
  const { cells, width } = COLUMNS.within;
  for (let at = cells.indexOf(code); at !== -1; at = cells.indexOf(code, at + 1)) {
    if (at % width === 0) rowsById.set(recordAt(at / width).place.id, at / width);
  }
}

/** The row of the place with this id, or undefined. */
export function rowOf(id) {
  if (typeof id !== 'string') return undefined;
  learnIdsWithin(id.slice(0, 6));
  return rowsById.get(id);
}

/** The place with this id, or null. */
export function findPlace(id) {
  const row = rowOf(id);
  return row === undefined ? null : { ...recordAt(row).place };
}

/** The busiest Italian airports, busiest first. */
export function mainAirports() {
  const rows = firstRows(MAIN_AIRPORT_COUNT, (place) => place.iata && !place.country);
  return rows.map((row) => ({ ...recordAt(row).place }));
}

/** The directory by row, as the road graph refers to it. */
export const placeRows = { placeCount, recordAt, rowOf, thousandthsAt };
