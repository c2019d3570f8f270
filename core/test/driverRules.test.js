import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tripsClash } from '../src/clashes.js';
import { distancesOf, suggestPrice } from '../src/pricing.js';
import { DAY, HOUR, MINUTE } from '../src/time.js';
import { placeFields, routeOf } from '../src/trip.js';

// Places along one road, named by their km, on which a km takes a minute. 900 lies over the sea.
const place = (km) => ({ id: String(km), lat: 40 + km / 120, lng: 10 });
function estimateRoute(placeIds) {
  const stops = placeIds.map((id) => Math.min(id, 200));
  const km = stops.slice(1).reduce((sum, at, index) => sum + Math.abs(at - stops[index]), 0);
  return { km, minutes: km, ferry: placeIds.includes('900') };
}

function tripOf(from, to, { stops = [], ...fields } = {}) {
  const plan = { from: place(from), to: to === null ? null : place(to), stops };
  const trip = { type: 'transfer', departAt: DAY, ...placeFields(plan, String), ...fields };
  return { ...trip, route: routeOf(trip, estimateRoute) };
}

const RATES = { minimumCents: 5000, perKmCents: 100, perHourCents: 6000 };
function priceOf(trip, base, rates = RATES) {
  const price = suggestPrice(trip, distancesOf(trip, base, estimateRoute), rates);
  return price && [price.priceCents, ...price.parts.map(({ code, cents }) => `${code} ${cents}`)];
}

test('a transfer is all its km at the km rate, and its waits at the hourly rate', () => {
  const stops = [{ place: place(150), waitMinutes: 90 }];
  assert.deepEqual(priceOf(tripOf(10, 110), '0'), [22000, 'road 10000', 'empty 12000']);
  assert.deepEqual(priceOf(tripOf(10, 110, { stops, returnAt: 2 * DAY }), '0'), [
    39000,
    ...['road 18000', 'return 10000', 'empty 2000', 'waits 9000'],
  ]);
  assert.deepEqual(priceOf(tripOf(10, 110), null), [10000, 'road 10000']);
});

test('a time-based service is its hours and the empty km, from where it ends', () => {
  const hours = { type: 'time', durationHours: 2.5 };
  assert.deepEqual(priceOf(tripOf(10, null, hours), '0'), [17000, 'hours 15000', 'empty 2000']);
  assert.deepEqual(priceOf(tripOf(10, 50, hours), '0'), [21000, 'hours 15000', 'empty 6000']);
});

test('a price is never below the minimum, and needs the rate of its service type', () => {
  assert.deepEqual(priceOf(tripOf(0, 20), '0'), [5000, 'road 2000', 'empty 2000', 'minimum 1000']);
  assert.deepEqual(priceOf(tripOf(0, 0), '0'), [5000, 'minimum 5000']);
  assert.equal(priceOf(tripOf(0, 20), '0', { ...RATES, perKmCents: null }), null);
});

const clash = (a, b) => {
  assert.equal(tripsClash(a, b, estimateRoute), tripsClash(b, a, estimateRoute));
  return tripsClash(a, b, estimateRoute);
};
const after = (minutes, from = 0) => tripOf(from, 5, { departAt: DAY + minutes * MINUTE });

test('trips clash when the driver cannot do one, drive to the other and be on time', () => {
  const booking = tripOf(0, 60);
  assert.deepEqual(
    [0, 119, 120].map((minutes) => clash(booking, after(minutes))),
    [true, true, false],
  );
  assert.equal(clash(booking, after(60, 60)), false);
  const waiting = tripOf(0, 60, { stops: [{ place: place(30), waitMinutes: 45 }] });
  assert.deepEqual([clash(waiting, after(164)), clash(waiting, after(165))], [true, false]);
  const hours = tripOf(0, null, { type: 'time', durationHours: 8 });
  assert.deepEqual([clash(hours, after(479)), clash(hours, after(480))], [true, false]);
});

test('each way of a return clashes on its own, and a crossing takes time', () => {
  const booking = tripOf(0, 60, { returnAt: 21 * DAY });
  const around = (time) => clash(booking, after((20 * DAY + time) / MINUTE));
  assert.deepEqual([-10 * DAY, -59 * MINUTE, 59 * MINUTE, HOUR].map(around), [
    false,
    true,
    true,
    false,
  ]);
  assert.equal(clash(tripOf(0, 900), after(12 * 60)), true);
});
