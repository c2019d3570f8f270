import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { carAccess, distanceKm, estimateRoute, findPlace, routeLine } from '../src/index.js';
import { placeCount, placeRows, recordAt } from '../src/places/directory.js';
import { outlines } from '../src/places/outline.js';
import { GRAPH } from '../src/roads/data/graph.js';
import { decodeNumbers, encodeNumbers } from '../src/roads/format.js';
import { decodeGraph } from '../src/roads/graph.js';
import { routeFinder } from '../src/roads/search.js';

const places = Array.from({ length: placeCount() }, (_, row) => recordAt(row).place);
const idOf = (name) => (findPlace(name) ?? places.find((place) => place.name === name)).id;
const estimate = (...names) => estimateRoute(names.map(idOf));
const graph = decodeGraph(GRAPH, placeRows);

test('well-known trips come near their real length and time', () => {
  // Model-labelled, from general knowledge.
  for (const [from, to, km, minutes] of [
    ['airport-nap', 'Sorrento', 50, 70],
    ['Sorrento', 'Ravello', 38, 80],
    ['airport-fco', 'Roma', 30, 40],
    ['Roma', 'Firenze', 275, 190],
    ['airport-mxp', 'Bellagio', 82, 95],
    ['Bellagio', 'Menaggio', 68, 100],
    ['Malcesine', 'Limone sul Garda', 28, 40],
    ['airport-vce', "Cortina d'Ampezzo", 148, 125],
    ['Milano', 'St. Moritz', 165, 170],
    ['Milano', 'Paris', 850, 540],
  ]) {
    const route = estimate(from, to);
    const trip = `${from} to ${to}: ${JSON.stringify(route)}`;
    assert.ok(Math.abs(route.km / km - 1) < 0.1, trip);
    assert.ok(Math.abs(route.minutes / minutes - 1) < 0.2, trip);
    assert.equal(route.ferry, false, trip);
  }
});

test('a crossing says so, and the sea is not counted', () => {
  const capri = estimate('Napoli', 'Capri');
  assert.ok(capri.ferry && capri.km < 10 && capri.minutes < 25);
  assert.ok(estimate('Roma', 'Olbia').km < 100);
  assert.ok(estimate('Napoli', 'Palermo').km > 650);
  for (const [from, to, ferry] of [
    ['Napoli', 'Palermo', true],
    ['Firenze', 'Portoferraio', true],
    ['Venezia', 'Lido di Venezia', true],
    ['Napoli', 'Sorrento', false],
    ['Catania', 'Palermo', false],
    ['Cagliari', "Sant'Antioco", false],
    ['Genova', 'Civitavecchia', false],
    ['airport-vce', 'Venezia', false],
  ])
    assert.equal(estimate(from, to).ferry, ferry, `${from} to ${to}`);
});

test('stops add up in their order, and the way back is as long', () => {
  const whole = estimate('Sorrento', 'Pompei', 'Roma');
  const legs = estimate('Sorrento', 'Pompei').km + estimate('Pompei', 'Roma').km;
  assert.ok(Math.abs(whole.km - legs) <= 1);
  assert.deepEqual(estimate('Roma', 'Pompei', 'Sorrento'), whole);
  assert.deepEqual(estimate('Sorrento', 'Pompei', 'Pompei', 'Roma'), whole);
  assert.ok(estimate('Sorrento', 'Roma', 'Pompei').km > whole.km + 200);
});

test('there is no road for an unknown place, or for one place', () => {
  const roma = idOf('Roma');
  for (const ids of [[], [roma], [roma, roma], [roma, 'nowhere'], [roma, null], roma, undefined]) {
    assert.equal(estimateRoute(ids), null);
    assert.equal(routeLine(ids), null);
  }
});

test('changing an answer does not change the next one', () => {
  const ids = ['Pisa', 'Lucca'].map(idOf);
  const before = structuredClone([estimateRoute(ids), routeLine(ids)]);
  estimateRoute(ids).km = 0;
  routeLine(ids)[0].points[0][0] = 0;
  routeLine(ids.toReversed());
  assert.deepEqual([estimateRoute(ids), routeLine(ids)], before);
});

test('every place is joined to every other', () => {
  const reached = new Set([graph.nodeOfRow[0]]);
  for (const node of reached)
    for (let exit = graph.firstExit[node]; exit !== -1; exit = graph.nextExit[exit])
      reached.add(graph.exitTo[exit]);
  assert.deepEqual(
    places.filter((_, row) => !reached.has(graph.nodeOfRow[row])),
    [],
  );
});

test('skipping nodes by their reach never loses the quickest route', () => {
  const pruned = routeFinder(graph);
  const thorough = routeFinder({ ...graph, reaches: graph.reaches.map(() => Infinity) });
  const effortOf = (exits) => exits.reduce((sum, exit) => sum + graph.efforts[exit >> 1], 0);
  for (let i = 1; i <= 300; i += 1) {
    const start = (i * 7919) % graph.nodeCount;
    const goal = (start + i ** 2) % graph.nodeCount;
    assert.ok(Math.abs(effortOf(pruned(start, goal)) - effortOf(thorough(start, goal))) < 1e-6);
  }
});

test('the line runs unbroken from start to end, by land and by sea', () => {
  const ids = ['Roma', 'Pompei', 'Capri'].map(idOf);
  const line = routeLine(ids);
  const pointOf = (id) => [findPlace(id).lat, findPlace(id).lng];
  assert.deepEqual(
    line.map(({ ferry }) => ferry),
    [false, true, false],
  );
  assert.deepEqual(
    [...line.map(({ points }) => points[0]), pointOf(ids[2])],
    [pointOf(ids[0]), ...line.map(({ points }) => points.at(-1))],
  );
  assert.ok(line[0].points.some((point) => String(point) === String(pointOf(ids[1]))));
});

function encloses({ rings }, { lat, lng }) {
  const crosses = (ring) => (b, i) => {
    const a = ring.at(i - 1);
    return a[1] > lat !== b[1] > lat && lng < a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]);
  };
  return rings.reduce((count, ring) => count + ring.filter(crosses(ring)).length, 0) % 2 === 1;
}

test('the line keeps to the land round bays and lakes', () => {
  const { provinces, lakes } = outlines();
  const isLand = (point) =>
    provinces.some((shape) => encloses(shape, point)) &&
    !lakes.some((shape) => encloses(shape, point));
  // The outline is good to about a kilometre.
  const steps = [0, -0.01, 0.01];
  const isNearLand = ({ lat, lng }) =>
    steps.some((north) => steps.some((east) => isLand({ lat: lat + north, lng: lng + east })));

  for (const names of [
    ['airport-nap', 'Sorrento', 'Amalfi', 'Salerno'],
    ['Bellagio', 'Menaggio'],
    ['Sirmione', 'Malcesine', 'Salò'],
    ['Taranto', 'Crotone'],
    ['Genova', 'Portofino', 'Portovenere'],
  ]) {
    const [{ points }] = routeLine(names.map(idOf));
    const middles = points.slice(1).map(([lat, lng], i) => ({
      lat: (lat + points[i][0]) / 2,
      lng: (lng + points[i][1]) / 2,
    }));
    assert.deepEqual([names, middles.filter((point) => !isNearLand(point))], [names, []]);
  }
});

test('a car-free place names where people are dropped, which cars do reach', () => {
  for (const [name, dropName] of [
    ['Venezia', 'Piazzale Roma'],
    ['Murano', 'Piazzale Roma'],
    ['Anacapri', 'Napoli Molo Beverello'],
    ['Manarola', 'La Spezia Centrale'],
    ['Zermatt', 'Täsch'],
  ])
    assert.deepEqual(carAccess(idOf(name)), { dropPlaceId: idOf(dropName), dropName });
  for (const id of [...['Mestre', 'airport-vce', 'Roma'].map(idOf), 'constructor', undefined])
    assert.equal(carAccess(id), null);
  for (const place of places.filter(({ id }) => carAccess(id))) {
    const { dropPlaceId } = carAccess(place.id);
    assert.equal(carAccess(dropPlaceId), null);
    assert.ok(distanceKm(place, findPlace(dropPlaceId)) < 90, place.name);
  }
});

test('an island’s drop is the port that the trip sails from', () => {
  for (const [from, to, dropName] of [
    ['Positano', 'Capri', 'Sorrento Port'],
    ['Roma', 'Capri', 'Napoli Molo Beverello'],
    ['Anacapri', 'Capri', 'Napoli Molo Beverello'],
    ['Roma', 'Panarea', 'Milazzo Port'],
    ['Olbia', 'Vernazza', 'La Spezia Centrale'],
  ])
    assert.equal(carAccess(idOf(to), idOf(from)).dropName, dropName);
});

test('numbers of any size survive their encoding', () => {
  const numbers = [0, 63, 64, 1791, 1792, 50175, 50176, 2 ** 30];
  assert.deepEqual([...decodeNumbers(encodeNumbers(numbers))], numbers);
});

test('the roads stay within 150 KB gzip', () => {
  const folder = new URL('../src/roads/', import.meta.url);
  const files = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.js'));
  const all = Buffer.concat(files.map((name) => readFileSync(new URL(name, folder))));
  assert.ok(gzipSync(all).length <= 150_000);
});
