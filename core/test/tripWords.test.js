import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayAfter, likelyArrival } from '../src/time.js';
import { roadLine, stopsLine, tripFacts, tripTitle } from '../src/words/trip.js';

const pompei = { name: 'Pompei (NA)', detail: 'Porta Marina', waitMinutes: 150 };
const trip = {
  type: 'transfer',
  fromName: 'Sorrento (NA)',
  fromDetail: 'Hotel Tasso',
  stops: [pompei],
  toName: 'Roma (RM)',
  departAt: '2027-07-10T07:00:00.000Z',
  returnAt: '2027-07-10T21:00:00.000Z',
  route: { km: 268, minutes: 203, ferry: false },
};

test('a title names up to two stops, the return, and where the hours end', () => {
  assert.equal(tripTitle(trip), 'Sorrento (NA) → Pompei (NA) → Roma (RM) and back');
  assert.equal(
    tripTitle({ ...trip, returnAt: null, stops: [pompei, pompei, pompei] }),
    'Sorrento (NA) → 3 stops → Roma (RM)',
  );
  assert.equal(
    tripTitle({
      type: 'time',
      fromName: 'Sorrento (NA)',
      toName: 'Ravello (SA)',
      durationHours: 8,
    }),
    'Sorrento (NA) → Ravello (SA) · 8 hours',
  );
  assert.equal(stopsLine(trip), 'via Pompei (NA), 2 h 30 wait');
});

test('the road is rounded, and a ferry gets no time', () => {
  assert.equal(roadLine({ km: 50, minutes: 64, ferry: false }), 'about 50 km · 1 h 5');
  assert.equal(
    roadLine({ km: 7, minutes: 18, ferry: true }),
    'about 7 km · 20 min by road · includes a ferry',
  );
  assert.equal(roadLine({ km: 0, minutes: 0, ferry: true }), 'includes a ferry');
  assert.equal(roadLine(null), null);
});

test('the likely arrival counts the waits, and is not guessed across the sea', () => {
  assert.equal(likelyArrival(trip), '2027-07-10T12:55:00.000Z');
  assert.equal(likelyArrival({ ...trip, route: { ...trip.route, ferry: true } }), null);
  assert.equal(dayAfter('2027-03-27', 5), '2027-04-01');
});

test('the facts give every point, with street lines or without', () => {
  assert.deepEqual(tripFacts(trip), [
    ['When', 'Sat 10 Jul 2027, 09:00 Italy time'],
    ['From', 'Hotel Tasso, Sorrento (NA)'],
    ['Stop 1', 'Porta Marina, Pompei (NA) · 2 h 30 wait'],
    ['To', 'Roma (RM)'],
    ['Return', 'Sat 10 Jul 2027, 23:00 Italy time'],
    ['Road, way out', 'about 268 km · 3 h 25'],
  ]);
  assert.doesNotMatch(String(tripFacts(trip, { lines: false })), /Tasso|Marina/);
});
