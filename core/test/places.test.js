import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { placeCount, recordAt } from '../src/places/directory.js';
import {
  areasOf,
  distanceKm,
  findArea,
  findPlace,
  listAreas,
  mainAirports,
  nearestPlace,
  placeContext,
  placeLabel,
  searchPlaces,
} from '../src/places/index.js';
import { mapTowns, outlines } from '../src/places/outline.js';

const places = Array.from({ length: placeCount() }, (_, row) => recordAt(row).place);
const municipalities = places.filter(({ kind }) => kind === 'municipality');

test('the directory holds every region, province and municipality', () => {
  assert.equal(listAreas('region').length, 20);
  assert.equal(listAreas('province').length, 107);
  assert.equal(municipalities.length, 7896);
  const names = listAreas('province').map(({ name }) => name);
  assert.deepEqual(names, names.toSorted(new Intl.Collator('it').compare));
});

test('every place is found by its id, and lies near its municipality or abroad', () => {
  for (const place of places) {
    assert.deepEqual(findPlace(place.id), place);
    assert.match(place.id, /^[a-z\d-]{6,64}$/);
    if (place.country) {
      assert.equal(areasOf(place), null);
    } else {
      assert.ok(Object.values(areasOf(place)).every(Boolean), place.id);
      assert.ok(distanceKm(place, findPlace(place.municipality)) < 100, place.id);
    }
  }
});

test('every municipality comes first for its name and province', () => {
  const missed = municipalities.filter(
    (town) => searchPlaces(placeLabel(town))[0]?.municipality !== town.id,
  );
  assert.deepEqual(missed.map(placeLabel), []);
});

test('ids of every kind keep their places', () => {
  for (const [id, label, context] of [
    ['065100', 'Positano (SA)', 'Salerno (SA) · Campania'],
    ['090006-porto-cervo', 'Porto Cervo (SS)', 'Arzachena (SS) · Sardegna'],
    ['airport-mxp', 'Milano Malpensa Airport', 'Ferno (VA) · Lombardia'],
    ['station-roma-termini', 'Roma Termini', 'Roma (RM) · Lazio'],
    ['port-civitavecchia', 'Civitavecchia Port', 'Civitavecchia (RM) · Lazio'],
    ['ch-lugano', 'Lugano, Switzerland', 'Switzerland'],
  ]) {
    assert.deepEqual([placeLabel(findPlace(id)), placeContext(findPlace(id))], [label, context]);
  }
});

test('an unknown id or code finds nothing', () => {
  for (const id of ['', '999999', '058091-x', '58091', '__proto__', 58091, null, ['058091']]) {
    assert.equal(findPlace(id), null);
    assert.equal(findArea('municipality', id), null);
  }
  assert.equal(findArea('municipality', 'airport-fco'), null);
  assert.equal(findArea('region', '058'), null);
  assert.equal(findArea('country', 'CH'), null);
});

test('changing a returned place does not change the directory', () => {
  findPlace('058091').name = 'changed';
  searchPlaces('Roma')[0].name = 'changed';
  assert.equal(findPlace('058091').name, 'Roma');
});

test('an airport belongs to the areas that it stands in', () => {
  assert.deepEqual(areasOf(findPlace('airport-fco')), {
    municipality: {
      level: 'municipality',
      code: '058120',
      name: 'Fiumicino',
      abbr: 'RM',
      province: '058',
      region: '12',
    },
    province: { level: 'province', code: '058', name: 'Roma', abbr: 'RM', region: '12' },
    region: { level: 'region', code: '12', name: 'Lazio' },
  });
});

test('the main airports come busiest first', () => {
  const codes = mainAirports().map(({ iata }) => iata);
  assert.equal(codes.length, 10);
  assert.deepEqual(codes.slice(0, 3), ['FCO', 'MXP', 'BGY']);
});

test('nearestPlace names where a person would say they are', () => {
  for (const [lat, lng, name] of [
    [41.9009, 12.502, 'Roma'],
    [41.96, 12.54, 'Roma'],
    [40.836, 14.249, 'Napoli'],
    [45.493, 12.242, 'Mestre'],
    [41.796, 12.251, 'Roma Fiumicino Airport'],
    [45.6485, 8.7235, 'Milano Malpensa Airport'],
    [45.4615, 9.2785, 'Milano Linate Airport'],
    [41.801, 12.603, 'Ciampino'],
    [45.516, 9.14, 'Milano'],
    [35.86, 12.863, 'Lampedusa e Linosa'],
    [41.387, 9.159, 'Bonifacio'],
    [46.004, 8.951, 'Lugano'],
    [39.5, 12.5, undefined],
    [34.05, -118.24, undefined],
    [NaN, 12, undefined],
  ]) {
    assert.equal(nearestPlace(lat, lng)?.name, name);
  }
});

test('distanceKm is the great-circle distance', () => {
  assert.equal(Math.round(distanceKm({ lat: 0, lng: 0 }, { lat: 90, lng: 0 })), 10008);
  assert.equal(Math.round(distanceKm({ lat: 60, lng: 10 }, { lat: 60, lng: 11 })), 56);
});

test('the outline has closed rings for every province, its neighbours and lakes', () => {
  const { provinces, neighbours, lakes } = outlines();
  assert.equal(provinces.length, 107);
  assert.ok(neighbours.some(({ name }) => name === 'Switzerland'));
  for (const { rings } of [...provinces, ...neighbours, ...lakes]) {
    assert.ok(rings.length > 0);
    for (const ring of rings) assert.deepEqual(ring[0], ring.at(-1));
  }
  assert.deepEqual(
    mapTowns()
      .slice(0, 2)
      .map(({ name }) => name),
    ['Roma', 'Milano'],
  );
});

test('the data stays within 350 KB gzip', () => {
  const folder = new URL('../src/places/data/', import.meta.url);
  const files = readdirSync(folder).map((name) => readFileSync(new URL(name, folder)));
  assert.ok(gzipSync(Buffer.concat(files)).length <= 350_000);
});
