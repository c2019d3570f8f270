import ical from 'ical-generator';
import {
  addressOf,
  HOUR,
  inLanguage,
  MINUTE,
  routePoints,
  say,
  travelMinutes,
  tripTitle,
} from '#core';
import { tripOf } from './rows.js';
import { tripUrl } from './tripMail.js';

/** Where the time at sea is unknown, the entry lasts as long as the road, and at least this. */
const SHORTEST_CROSSING = 2 * HOUR;

function lengthOf(trip) {
  if (trip.type === 'time') return trip.durationHours * HOUR;
  const minutes = travelMinutes(trip);
  if (minutes !== null) return Math.round(minutes) * MINUTE;
  return trip.route ? Math.max(SHORTEST_CROSSING, Math.round(trip.route.minutes) * MINUTE) : HOUR;
}

function entriesOf(trip) {
  const points = routePoints(trip);
  const out = {
    id: trip.id,
    start: trip.departAt,
    length: lengthOf(trip),
    summary: tripTitle({ ...trip, returnAt: null }),
    location: addressOf(points[0]),
  };
  if (!trip.returnAt) return [out];
  const back = {
    id: `${trip.id}-return`,
    start: trip.returnAt,
    length: lengthOf({ ...trip, stops: [] }),
    summary: tripTitle({ type: trip.type, fromName: trip.toName, toName: trip.fromName }),
    location: addressOf(points.at(-1)),
  };
  return [out, back];
}

/** A booking as an attachment in a reader's language, with an entry for each way. */
export const calendarFile = ({ settings, clock }, reader, request, describe) =>
  inLanguage(reader.locale, () => ({
    filename: `${say('booking')}.ics`,
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: ical({
      prodId: { company: 'Private Driver', product: 'Bookings' },
      method: 'PUBLISH',
      events: entriesOf(tripOf(request)).map(({ start, length, ...entry }) => ({
        ...entry,
        start: new Date(start),
        end: new Date(start + length),
        stamp: new Date(clock.now()),
        description: describe(),
        url: tripUrl(settings, reader, request),
      })),
    }).toString(),
  }));
