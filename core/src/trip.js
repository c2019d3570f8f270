export const MIN_HOURS = 1;
export const MAX_HOURS = 24;

const plainLine = (line) => (line ?? '').trim().replace(/\s+/g, ' ').toLowerCase();

/**
 * What keeps a route from being sent, as `{field, code}`, or null. `from` and `to` are
 * directory places, or null while not chosen.
 */
export function routeProblem({ type, from, fromDetail, to, toDetail }) {
  if (!from) return { field: 'fromPlaceId', code: 'no_start' };
  if (type === 'time') {
    return from.region ? null : { field: 'fromPlaceId', code: 'starts_abroad' };
  }
  if (!to) return { field: 'toPlaceId', code: 'no_end' };
  if (!from.region && !to.region) {
    return { field: 'toPlaceId', code: 'all_abroad' };
  }
  if (from.id === to.id && plainLine(fromDetail) === plainLine(toDetail)) {
    return {
      field: 'toDetail',
      code: 'same_place',
    };
  }
  return null;
}

/** "1 quote", "3 quotes". */
export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** Whether one vehicle takes the whole party. Seats exclude the driver. */
export const vehicleFits = (vehicle, party) =>
  vehicle.seats >= party.passengers && vehicle.luggage >= party.luggage;
