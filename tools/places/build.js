// Writes core/src/places/data. See docs/places.md.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { ROLE } from '../../core/src/places/search/key-index.js';
import { countries, postcodes, provinces, regions } from './areas.js';
import { places } from './curated-places.js';
import { buildIndex } from './search-index.js';
import { lakeShapes, neighbourShapes, provinceShapes } from './shapes.js';
import { placeTable, stationPositions } from './table.js';
import { municipalities } from './towns.js';

const MAP_TOWN_COUNT = 150;

const dataFile = (name) => new URL(`../../core/src/places/data/${name}.js`, import.meta.url);

// Requests and drafts store ids, so a rebuild may add ids but must not lose or repeat one.
async function checkIds() {
  const ids = new Set(places.map(({ id }) => id));
  if (ids.size !== places.length) throw new Error('Two places have the same id');
  if (!existsSync(dataFile('places'))) return;
  const { placeCount, recordAt } = await import('../../core/src/places/directory.js');
  const before = Array.from({ length: placeCount() }, (_, row) => recordAt(row).place.id);
  const lost = before.filter((id) => !ids.has(id));
  if (lost.length > 0) throw new Error(`These ids would be lost: ${lost.join(', ')}`);
}

function write(name, credit, values) {
  const exports = Object.entries(values).map(
    ([key, value]) => `export const ${key} = ${literal(value)};\n`,
  );
  writeFileSync(dataFile(name), `// Written by tools/places. ${credit}\n${exports.join('')}`);
  console.log(`${name}.js: ${(gzipSync(readFileSync(dataFile(name))).length / 1000).toFixed()} KB`);
}

// Like JSON, but with one row a line.
function literal(value) {
  if (typeof value === 'string') return `\`${value.replace(/[`\\$]/g, '\\$&')}\``;
  if (Array.isArray(value)) return `[\n${value.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
  if (typeof value !== 'object') return JSON.stringify(value);
  return `{\n${Object.entries(value)
    .map(
      ([key, field]) =>
        `"${key}": ${Array.isArray(field) ? JSON.stringify(field) : literal(field)}`,
    )
    .join(',\n')}\n}`;
}

const searchNames = ({ name, names }, isMinor) =>
  [name, ...names].map((text, i) => ({
    text,
    role: isMinor ? ROLE.minorName : i === 0 ? ROLE.name : ROLE.otherName,
  }));

const placeEntry = (place) => ({
  code: place.code,
  names: place.searchNames ?? searchNames(place, place.kind === 'locality' && !place.isKnown),
});

// A province also goes by the other names of the town that it is called after.
function areaEntry(area) {
  const town = municipalities.find(
    ({ id, name }) => name === area.name && id.startsWith(area.code),
  );
  return {
    code: area.level === 'country' ? area.code : area.abbr,
    names: [area, town].filter(Boolean).flatMap((named) => searchNames(named, false)),
  };
}

await checkIds();
const areas = [...regions, ...provinces, ...countries];

write('areas', 'Data: ISTAT (CC BY 3.0 IT).', {
  AREAS: areas.map((area) => ({ ...area, names: undefined })),
  POSTCODES: postcodes,
});
write(
  'places',
  'Data: ISTAT (CC BY 3.0 IT), GeoNames (CC BY 4.0), OurAirports.',
  placeTable(places),
);
write('stations', 'Data: Trainline, under the Open Database License 1.0.', {
  STATION_POSITIONS: stationPositions(places),
});
write('search-index', 'Data: ISTAT (CC BY 3.0 IT), GeoNames (CC BY 4.0).', {
  PLACE_INDEX: buildIndex(places.map(placeEntry)),
  AREA_INDEX: buildIndex(areas.map(areaEntry)),
});
write('outline', 'Data: Natural Earth, GeoNames (CC BY 4.0).', {
  PROVINCES: provinceShapes,
  NEIGHBOURS: neighbourShapes,
  TOWNS: municipalities
    .toSorted((a, b) => b.population - a.population)
    .slice(0, MAP_TOWN_COUNT)
    .map(({ name, lat, lng }) => ({ name, lat: +lat.toFixed(3), lng: +lng.toFixed(3) })),
});
write('lakes', 'Data: OpenStreetMap contributors, under the Open Database License 1.0.', {
  LAKES: lakeShapes,
});
