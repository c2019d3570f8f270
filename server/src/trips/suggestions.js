import { sql } from 'kysely';
import { distancesOf, estimateRoute, kmBetween, suggestPrice, vehicleFor } from '#core';
import { nestedRows } from '../platform/database/index.js';
import { columnsOf } from './fragments.js';

// What a driver's base, rates and earlier quotes say about a request. Nobody else sees any of it.

export const kmFromBase = (basePlaceId, trip) =>
  basePlaceId ? kmBetween(basePlaceId, trip.fromPlaceId, estimateRoute) : null;

const ratedVehicles = nestedRows(
  columnsOf('vehicles', ['id', 'seats', 'luggage', 'minimumCents', 'perKmCents', 'perHourCents']),
);

/** What `showSuggestions` reads, for the request in the outer query and the driver with this id. */
export const suggestionColumns = (db, driverId) => [
  sql`(select ${ratedVehicles.aggregate(db)} from vehicles where "driverId" = ${driverId}
    and coalesce("perKmCents", "perHourCents") is not null)`.as('fleet'),
  sql`(select "priceCents" from quotes where "driverId" = ${driverId}
    and quotes."routeKey" = requests."routeKey" and "requestSeq" <> requests.seq
    order by "sentAt" desc limit 1)`.as('lastPriceCents'),
];

/** The fields that an opened offer adds. Only a request that can still be quoted is priced. */
export function showSuggestions(trip, status) {
  const { fleet, basePlaceId, lastPriceCents } = trip;
  const vehicles = status === 'open' ? ratedVehicles.read(fleet) : [];
  const distances = vehicles.length && distancesOf(trip, basePlaceId, estimateRoute);
  const priced = vehicles
    .map((vehicle) => ({ ...vehicle, price: suggestPrice(trip, distances, vehicle) }))
    .filter(({ price }) => price);
  return {
    suggestedPriceCents: vehicleFor(priced, trip)?.price.priceCents ?? null,
    suggestions: priced.map(({ id, price }) => ({ vehicleId: id, ...price })),
    lastPriceCents,
  };
}
