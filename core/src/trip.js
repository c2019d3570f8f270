import { formatHours } from './time.js';

export const MIN_HOURS = 1;
export const MAX_HOURS = 24;

const plainLine = (line) => (line ?? '').trim().replace(/\s+/g, ' ').toLowerCase();

/**
 * What keeps a route from being sent, as `{field, message}`, or null. `from` and `to` are
 * directory places, or null while not chosen.
 */
export function routeProblem({ type, from, fromDetail, to, toDetail }) {
  if (!from) return { field: 'fromPlaceId', message: 'Choose where the trip starts' };
  if (type === 'time') {
    return from.region
      ? null
      : { field: 'fromPlaceId', message: 'A time-based service must start in Italy' };
  }
  if (!to) return { field: 'toPlaceId', message: 'Choose where the trip ends' };
  if (!from.region && !to.region) {
    return { field: 'toPlaceId', message: 'One end of the trip must be in Italy' };
  }
  if (from.id === to.id && plainLine(fromDetail) === plainLine(toDetail)) {
    return {
      field: 'toDetail',
      message: 'Both ends are the same place. Add a different street or hotel to each',
    };
  }
  return null;
}

/** "Roma (RM) → Positano (SA)" or "Firenze (FI) · 4 hours". */
export const tripTitle = ({ type, fromName, toName, durationHours }) =>
  type === 'time' ? `${fromName} · ${formatHours(durationHours)}` : `${fromName} → ${toName}`;

/** "1 quote", "3 quotes". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "4 people · 5 bags · 1 child seat". */
export const partySummary = ({ passengers, luggage, childSeats }) =>
  [
    counted(passengers, 'person', 'people'),
    luggage ? counted(luggage, 'bag') : 'no bags',
    childSeats && counted(childSeats, 'child seat'),
  ]
    .filter(Boolean)
    .join(' · ');

/** Whether one vehicle takes the whole party. Seats exclude the driver. */
export const vehicleFits = (vehicle, party) =>
  vehicle.seats >= party.passengers && vehicle.luggage >= party.luggage;
