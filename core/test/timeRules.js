import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  departureProblem,
  earliestDeparture,
  HOUR,
  italianClock,
  italianDay,
  italianInstants,
  latestDeparture,
  MINUTE,
  tripEnd,
} from '../src/time.js';
import { problemWords } from '../src/words/problems.js';
import { formatDay, formatHours, formatItalianTime } from '../src/words/time.js';
import { forAll } from './support.js';

// The time*.test.js files each run these under another device zone or engine.

const anyMinute = fc
  .integer({ min: Date.UTC(2026, 0) / MINUTE, max: Date.UTC(2036, 0) / MINUTE })
  .map((minutes) => minutes * MINUTE);

/** The EU's rule: summer time runs between 01:00 UTC on the last Sundays of March and October. */
function offsetByLaw(ms) {
  const year = new Date(ms).getUTCFullYear();
  const change = (month) =>
    Date.UTC(year, month, 31 - new Date(Date.UTC(year, month, 31)).getUTCDay(), 1);
  return ms >= change(2) && ms < change(9) ? 2 * HOUR : HOUR;
}

test('a July time is stored in UTC and shown in Italian time', () => {
  assert.deepEqual(italianInstants('2027-07-10', '10:00'), ['2027-07-10T08:00:00.000Z']);
  assert.deepEqual(italianInstants('2027-01-10', '10:00'), ['2027-01-10T09:00:00.000Z']);
  assert.equal(formatItalianTime('2027-07-10T08:00:00Z'), 'Sat 10 Jul 2027, 10:00');
});

test('the year is left out only when it is the current one in Italy', () => {
  const trip = '2027-07-10T08:00:00Z';
  assert.equal(formatItalianTime(trip, '2026-12-31T23:30:00Z'), 'Sat 10 Jul, 10:00');
  assert.equal(formatItalianTime(trip, '2026-12-31T22:30:00Z'), 'Sat 10 Jul 2027, 10:00');
});

test('at 18:00 on 9 July in Los Angeles the earliest day is 10 July', () => {
  assert.equal(italianDay(earliestDeparture(Date.parse('2027-07-09T18:00-07:00'))), '2027-07-10');
});

test('the hour that spring skips has no instant, and the one that autumn repeats has two', () => {
  assert.deepEqual(italianInstants('2027-03-28', '02:30'), []);
  assert.deepEqual(italianInstants('2027-03-28', '03:00'), ['2027-03-28T01:00:00.000Z']);
  assert.deepEqual(italianInstants('2027-10-31', '02:30'), [
    '2027-10-31T00:30:00.000Z',
    '2027-10-31T01:30:00.000Z',
  ]);
  assert.deepEqual(italianInstants('2027-10-31', '03:00'), ['2027-10-31T02:00:00.000Z']);
});

test('an hour that only the device skips is an ordinary hour', () => {
  assert.deepEqual(italianInstants('2027-03-14', '02:30'), ['2027-03-14T01:30:00.000Z']);
  assert.equal(formatItalianTime('2027-03-14T01:30:00Z'), 'Sun 14 Mar 2027, 02:30');
});

test('a day or time that does not exist has no instant', () => {
  assert.deepEqual(italianInstants('', ''), []);
  assert.deepEqual(italianInstants('2027-07-10', '25:00'), []);
  assert.deepEqual(italianInstants('2027-02-30', '10:00'), []);
});

test('Italian clocks follow the law, and lead back to the instant', () => {
  forAll(anyMinute, (ms) => {
    const { day, time } = italianClock(ms);
    assert.equal(Date.parse(`${day}T${time}Z`) - ms, offsetByLaw(ms));
    assert.ok(italianInstants(day, time).includes(new Date(ms).toISOString()));
  });
});

test('a departure is from one hour to two years ahead', () => {
  const now = Date.parse('2027-01-06T09:00:00Z');
  assert.equal(
    problemWords(departureProblem(now + 30 * MINUTE, now)),
    'Choose a time at least 1 hour ahead',
  );
  assert.equal(departureProblem(now + HOUR - 1, now).code, 'too_soon');
  assert.equal(departureProblem(now + HOUR, now), null);
  assert.equal(departureProblem('2029-01-06T09:00:00Z', now), null);
  assert.equal(departureProblem('2029-01-06T09:01:00Z', now).code, 'too_far');
});

test('a time that was 65 minutes ahead is refused ten minutes later', () => {
  forAll(anyMinute, (now) => {
    assert.equal(departureProblem(now + 65 * MINUTE, now), null);
    assert.equal(departureProblem(now + 65 * MINUTE, now + 10 * MINUTE).code, 'too_soon');
  });
});

test('the latest departure does not depend on the zone of the device', () => {
  const latest = latestDeparture(Date.parse('2027-03-12T20:00:00Z'));
  assert.equal(latest.toISOString(), '2029-03-12T20:00:00.000Z');
});

test('durations are elapsed hours across a clock change', () => {
  const [departAt] = italianInstants('2027-03-28', '01:00');
  assert.equal(italianClock(tripEnd({ departAt, durationHours: 4.5 })).time, '06:30');
});

test('days and durations are written out', () => {
  assert.equal(formatDay('2027-07-01'), '1 Jul 2027');
  assert.deepEqual([1, 1.5, 24].map(formatHours), ['1 hour', '1½ hours', '24 hours']);
});
