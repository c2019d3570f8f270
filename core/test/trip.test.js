import assert from 'node:assert/strict';
import { test } from 'node:test';
import { partySummary, tripTitle } from '../src/words/trip.js';
import { DAY } from '../src/time.js';
import {
  partyProblem,
  placeFields,
  returnProblem,
  routeOf,
  routePoints,
  routeProblem,
  vehicleFits,
  vehicleFor,
} from '../src/trip.js';

const roma = { id: '058091', region: '12' };
const positano = { id: '065100', region: '15' };
const nice = { id: 'nice', region: null };
const lugano = { id: 'lugano', region: null };

const faultyField = (route) => routeProblem({ type: 'transfer', ...route })?.field ?? null;

test('a transfer needs both ends, one of them in Italy', () => {
  assert.equal(faultyField({ from: null, to: roma }), 'fromPlaceId');
  assert.equal(faultyField({ from: roma, to: null }), 'toPlaceId');
  assert.equal(faultyField({ from: nice, to: lugano }), 'toPlaceId');
  assert.equal(faultyField({ from: roma, to: positano }), null);
  assert.equal(faultyField({ from: nice, to: roma }), null);
  assert.equal(faultyField({ from: roma, to: nice }), null);
});

test('both ends are one place only when their street lines really differ', () => {
  const within = (fromDetail, toDetail) =>
    faultyField({ from: roma, to: roma, fromDetail, toDetail });
  assert.equal(within(null, ' '), 'toDetail');
  assert.equal(within('Via  Veneto 1 ', 'via veneto 1'), 'toDetail');
  assert.equal(within('Via Veneto 1', 'Via Veneto 2'), null);
  assert.equal(within(null, 'Termini'), null);
});

test('a time-based service needs only a start in Italy', () => {
  assert.equal(faultyField({ type: 'time', from: roma }), null);
  assert.equal(faultyField({ type: 'time', from: nice, to: roma }), 'fromPlaceId');
});

test('a trip and its party are put in words', () => {
  const names = { fromName: 'Roma', toName: 'Positano' };
  assert.equal(tripTitle({ type: 'transfer', ...names }), 'Roma → Positano');
  assert.equal(tripTitle({ type: 'time', fromName: 'Roma', durationHours: 4 }), 'Roma · 4 hours');
  assert.equal(partySummary({ passengers: 1, luggage: 0, childSeats: 0 }), '1 person · no bags');
  assert.equal(
    partySummary({ passengers: 4, luggage: 1, childSeats: 2 }),
    '4 people · 1 bag · 2 child seats',
  );
});

test('a vehicle fits when it has both the seats and the luggage room', () => {
  const saloon = { seats: 3, luggage: 2 };
  assert.equal(vehicleFits(saloon, { passengers: 3, luggage: 2 }), true);
  assert.equal(vehicleFits(saloon, { passengers: 4, luggage: 0 }), false);
  assert.equal(vehicleFits(saloon, { passengers: 1, luggage: 3 }), false);
});

test('the room of several vehicles adds up, and a fleet offers its smallest that fits', () => {
  const [saloon, van] = [
    { seats: 3, luggage: 0 },
    { seats: 8, luggage: 8 },
  ];
  const party = { passengers: 38, luggage: 38 };
  assert.deepEqual([vehicleFits(van, party, 4), vehicleFits(van, party, 5)], [false, true]);
  assert.equal(vehicleFits(saloon, { passengers: 1, luggage: 1 }, 10), false);
  assert.equal(vehicleFor([van, saloon], { passengers: 3, luggage: 0 }), saloon);
  assert.equal(vehicleFor([van, saloon], party), van);
});

test('each stop is a place, and differs from the points beside it', () => {
  const via = (...stops) => faultyField({ from: roma, to: positano, stops });
  assert.equal(via({ place: nice }, { place: null }), 'stops.1.placeId');
  assert.equal(via({ place: roma }), 'stops.0.detail');
  assert.equal(via({ place: nice }, { place: positano }), 'stops.1.detail');
  assert.equal(via({ place: roma, detail: 'Colosseo' }, { place: nice }), null);
  assert.equal(faultyField({ from: roma, to: roma, stops: [{ place: positano }] }), null);
  assert.equal(faultyField({ type: 'time', from: roma, to: roma }), null);
});

test('a plan gives a trip whose points run from start to end', () => {
  const stops = [{ place: positano, detail: 'Porto', waitMinutes: 30 }];
  const plan = { from: roma, fromDetail: 'Termini', stops, toDetail: 'A line with no place' };
  const trip = placeFields(plan, ({ id }) => `Place ${id}`);
  assert.deepEqual(
    routePoints(trip).map(({ name, detail, waitMinutes }) => [name, detail, waitMinutes]),
    [
      ['Place 058091', 'Termini', 0],
      ['Place 065100', 'Porto', 30],
    ],
  );
  assert.equal(trip.toDetail, null);
  assert.deepEqual(
    routeOf(trip, (placeIds) => placeIds),
    [roma.id, positano.id],
  );
  assert.equal(routeOf({ fromPlaceId: roma.id, toPlaceId: roma.id }, assert.fail), null);
});

test('a return comes after the way out and within 30 days, and a child seat needs a child', () => {
  const codeAt = (away) => returnProblem({ departAt: DAY, returnAt: DAY + away })?.code;
  assert.deepEqual([0, 1, 30 * DAY, 30 * DAY + 1].map(codeAt), [
    'return_too_soon',
    undefined,
    undefined,
    'return_too_far',
  ]);
  assert.equal(partyProblem({ passengers: 2, childSeats: 2 }), null);
  assert.equal(partyProblem({ passengers: 1, childSeats: 2 }).field, 'childSeats');
});
