import assert from 'node:assert/strict';
import { test } from 'node:test';
import { partySummary, tripTitle } from '../src/words/trip.js';
import { routeProblem, vehicleFits } from '../src/trip.js';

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
