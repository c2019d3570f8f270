import { addressOf, routePoints } from '../trip.js';

// A trip's lines are what its recipients see only while it is open, and the booked driver for good.

/** A trip's street lines and addresses, those of its stops, its note and its travel number. */
export function linesOf(trip) {
  const points = routePoints(trip);
  return {
    fromDetail: points[0].detail,
    fromAddress: addressOf(points[0]),
    stops: trip.stops,
    toDetail: trip.toDetail ?? null,
    toAddress: trip.toPlaceId ? addressOf(points.at(-1)) : null,
    note: trip.note ?? '',
    travelNumber: trip.travelNumber ?? null,
  };
}

/** The fields of `linesOf` as they read for someone who may know only the places. */
export const blankLinesOf = ({ fromName, stops = [], toPlaceId, toName }) =>
  linesOf({
    fromName,
    stops: stops.map(({ placeId, name, waitMinutes, lat, lng }) => ({
      placeId,
      name,
      detail: null,
      waitMinutes,
      lat,
      lng,
    })),
    toPlaceId,
    toName,
  });

/** The fields that change in the offer of a driver with no quote when its request closes. */
export const closedOffer = (offer, { status, closedCode }) => ({
  ...blankLinesOf(offer),
  status,
  stage: 'closed',
  closedCode,
  skipped: false,
  clashes: [],
});
