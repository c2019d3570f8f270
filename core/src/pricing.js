import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from './money.js';
import { routePoints, waitingAtStops } from './trip.js';

export const PRICE_PARTS = ['road', 'return', 'hours', 'empty', 'waits', 'minimum'];

/** The road km between two places: 0 within one, and null where no road joins them. */
export const kmBetween = (fromPlaceId, toPlaceId, estimateRoute) =>
  fromPlaceId === toPlaceId ? 0 : (estimateRoute([fromPlaceId, toPlaceId])?.km ?? null);

/**
 * The km of a trip for a driver: its `road`, the direct way `back` of a return, and the `empty` runs
 * from base and home. `road` is null where no road joins its points.
 */
export function distancesOf(trip, basePlaceId, estimateRoute) {
  const km = (from, to) => kmBetween(from, to, estimateRoute) ?? 0;
  const start = trip.fromPlaceId;
  const end = trip.toPlaceId ?? start;
  const staysInTown = routePoints(trip).every(({ placeId }) => placeId === start);
  return {
    road: staysInTown ? 0 : (trip.route?.km ?? null),
    back: trip.returnAt ? km(end, start) : 0,
    empty: basePlaceId ? km(basePlaceId, start) + km(trip.returnAt ? start : end, basePlaceId) : 0,
  };
}

function chargedParts(trip, { road, back, empty }, { perKmCents, perHourCents }) {
  const byKm = (code, km) => ({ code, km, cents: Math.round(km * (perKmCents ?? 0)) });
  const byTime = (code, minutes) => ({
    code,
    minutes,
    cents: Math.round((minutes * (perHourCents ?? 0)) / 60),
  });
  if (trip.type === 'time') {
    return perHourCents ? [byTime('hours', trip.durationHours * 60), byKm('empty', empty)] : null;
  }
  if (road === null || !perKmCents) return null;
  return [
    byKm('road', road),
    byKm('return', back),
    byKm('empty', empty),
    byTime('waits', waitingAtStops(trip)),
  ];
}

/**
 * What one vehicle's rates make of a trip, as `{priceCents, parts}`, or null when they cannot price
 * it. Each part is `{code, cents}` with its `km` or `minutes`; `minimum` is what tops the sum up.
 */
export function suggestPrice(trip, distances, rates) {
  const parts = chargedParts(trip, distances, rates)?.filter(({ cents }) => cents > 0);
  if (!parts) return null;
  const sum = parts.reduce((total, { cents }) => total + cents, 0);
  const priceCents = Math.max(sum, rates.minimumCents ?? 0);
  if (priceCents < MIN_PRICE_CENTS || priceCents > MAX_PRICE_CENTS) return null;
  if (priceCents > sum) parts.push({ code: 'minimum', cents: priceCents - sum });
  return { priceCents, parts };
}
