import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findPlace,
  inLanguage,
  otherNamesOf,
  placeContext,
  placeLabel,
  readAddress,
  searchOwnPlaces,
  searchPlaces,
  shownName,
} from '../src/index.js';
import { DATA_CREDITS } from '../src/places/credits.js';
import { placeCount, recordAt } from '../src/places/directory.js';

// The addresses and their right answers are model-labelled.

const firstOf = (text) => {
  const { places, askTown } = readAddress(text);
  return [text, places[0] && placeLabel(places[0]), askTown];
};
const assertFirst = (rows) =>
  assert.deepEqual(
    rows.map(([text]) => firstOf(text)),
    rows,
  );

test('a country at the end names no town', () => {
  assertFirst([
    ['via Senese 1, Galluzzo, 50124, Italy', 'Firenze (FI)', true],
    ['Hotel Danieli, Italy', undefined, true],
    ['Hotel Danieli Italia', undefined, true],
    ['Italy', undefined, false],
    ['Itala', 'Itala (ME)', false],
    ["Campione d'Italia", "Campione d'Italia (CO)", false],
  ]);
  assert.equal(readAddress('Hotel Danieli, Italy').detail, 'Hotel Danieli');
});

test('an unknown hamlet gets only the towns of its province, and stays as the street line', () => {
  for (const [text, province, line] of [
    ['Gabicce Monte, 61011', 'PU', 'Gabicce Monte'],
    ['Poggio alle Mura, 53024', 'SI', 'Poggio alle Mura'],
    ['Fasano del Garda, 25083', 'BS', 'Fasano del Garda'],
    ['Poggio alle Mura (SI)', 'SI', 'Poggio alle Mura'],
    ['Vittoria, 12087', 'CN', 'Vittoria'],
  ]) {
    const { places, askTown, detail } = readAddress(text);
    const provinces = new Set(places.map(({ provinceAbbr }) => provinceAbbr));
    assert.deepEqual([[...provinces], askTown, detail], [[province], true, line]);
    assert.equal(places[0].detail, line);
  }
});

test('with no postcode, a piece of an unknown name is not taken for a town', () => {
  for (const text of [
    'Gabicce Monte',
    'Poggio alle Mura',
    'Fasano del Garda',
    'Castello di Brolio',
    'Via Verdi 3, Ardenza',
  ])
    assert.deepEqual(firstOf(text), [text, undefined, true]);
});

test('an old, foreign or mistaken postcode does not hide a plain town', () => {
  assertFirst([
    ['Via Roma 3, 20052 Monza', 'Monza (MB)', false],
    ['80331 München', 'Munich, Germany', false],
    ['Malpensa (MI)', 'Milano Malpensa Airport', false],
    ['Via Roma 3, 00100 Firenze', 'Firenze (FI)', true],
  ]);
});

test('the town that ends an address beats a hotel named after another', () => {
  assertFirst([
    ['SAN CANDIDO, Via Casale 1, 15020 MURISENGO', 'Murisengo (AL)', false],
    ['ROMA, PAMPARATO', 'Pamparato (CN)', false],
    ['MADONNA DI CAMPIGLIO, PAMPARATO (CUNEO)', 'Pamparato (CN)', false],
    ['Aeroporto Malpensa, Milano', 'Milano Malpensa Airport', false],
  ]);
});

test('a hotel alone, or a town with namesakes, asks for the town', () => {
  assertFirst([
    ['Grand Hotel Excelsior Vittoria', undefined, true],
    ['Hotel Santa Caterina', undefined, true],
    ['Hotel Roma', 'Roma (RM)', true],
    ['Via Roma 1, Castro', 'Castro (LE)', true],
    ['Grand Hotel Tremezzo', 'Tremezzo (CO)', false],
    ['Le Sirenuse Positano', 'Positano (SA)', false],
  ]);
});

test('coordinates and map links give their town, and keep the spot', () => {
  const spot = '40.6281, 14.485';
  for (const [text, detail] of [
    ['40.6281, 14.4850', spot],
    ['40,6281 14,4850', spot],
    ['40°37\'41.16"N 14°29\'06.0"E', spot],
    ['https://www.google.com/maps/@40.6281,14.485,17z', spot],
    ['https://maps.google.com/?q=40.6281%2C14.485', spot],
    ['https://www.openstreetmap.org/#map=17/40.6281/14.485', spot],
    [
      'https://www.google.com/maps/place/Le+Sirenuse/@41.9,12.5,7z/data=!3d40.6281!4d14.485',
      'Le Sirenuse',
    ],
    [`https://www.google.com/maps/@40.6281,14.485,17z/data=%${'x'.repeat(400)}`, spot],
  ])
    assert.deepEqual(searchPlaces(text), [{ ...findPlace('065100'), detail }], text);
  assertFirst([
    ['https://maps.google.com/?q=Via+Roma+1,+Lecco', 'Lecco (LC)', false],
    ['https://maps.app.goo.gl/Roma1', undefined, true],
    ['34.05, -118.24', undefined, false],
  ]);
});

test('saved and recent places are found by the beginnings of their words', () => {
  const own = ['My hotel', 'Grand Hotel Excelsior Vittoria', 'Hôtel Sant’Andrea'];
  const find = (text) => searchOwnPlaces(own, text, (name) => [name, null]);
  assert.deepEqual(find('Grand Hotel Exc'), [own[1]]);
  assert.deepEqual(find('vittoria excelsior, Italy'), [own[1]]);
  assert.deepEqual(find('S. Andrea'), [own[2]]);
  assert.deepEqual(find('hotel'), [own[2], own[0], own[1]]);
  assert.deepEqual(find(' '), own);
  assert.deepEqual([find('Danieli'), find('🚗')], [[], []]);
});

test('otherNamesOf gives a place’s foreign names and code', () => {
  assert.ok(otherNamesOf('058091').includes('rome'));
  assert.ok(otherNamesOf('airport-fco').includes('fco'));
  assert.deepEqual(otherNamesOf('nowhere'), []);
});

test('names are shown in the reader’s language, and stored in one', () => {
  inLanguage('it', () => {
    const labels = ['airport-psa', 'port-civitavecchia', 'ch-geneva', '065100'].map((id) =>
      placeLabel(findPlace(id)),
    );
    assert.deepEqual(
      labels.map((label) => [label, shownName(label)]),
      [
        ['Pisa Airport', 'Aeroporto di Pisa'],
        ['Civitavecchia Port', 'Porto di Civitavecchia'],
        ['Geneva, Switzerland', 'Ginevra, Svizzera'],
        ['Positano (SA)', 'Positano (SA)'],
      ],
    );
    assert.equal(placeContext(findPlace('ch-lugano')), 'Svizzera');
    assert.equal(
      DATA_CREDITS.find(({ name }) => name === 'OurAirports').licence,
      'Pubblico dominio',
    );
  });
});

test('a terminal or a place abroad is found by its name in either language', () => {
  const named = Array.from({ length: placeCount() }, (_, row) => recordAt(row).place).filter(
    ({ kind }) => kind !== 'municipality' && kind !== 'locality',
  );
  for (const language of ['en', 'it']) {
    const missed = named
      .map((place) => [place.id, inLanguage(language, () => shownName(placeLabel(place)))])
      .filter(
        ([id, name]) =>
          !searchPlaces(name)
            .slice(0, 2)
            .some((place) => place.id === id),
      );
    assert.deepEqual(missed, []);
  }
});
