import { addressOf, routePoints } from '@private-driver/core/trip';

const MAPS = 'https://www.google.com/maps';

const TERMINAL_ID = /^(airport|station|port)-/;

// The maps app looks up a street or hotel. A bare place goes by its position, which cannot be
// misread, and so does a terminal, whose line is a meeting point.
function spot(point) {
  const hasAddress = point.detail && !TERMINAL_ID.test(point.placeId);
  return encodeURIComponent(hasAddress ? addressOf(point) : `${point.lat},${point.lng}`);
}

/** A plain link to the way through a trip's points, or to its start when it has no other. */
export function mapsLink(trip) {
  const [origin, ...onward] = routePoints(trip).map(spot);
  const destination = onward.pop();
  if (!destination) return `${MAPS}/search/?api=1&query=${origin}`;
  const waypoints = onward.length ? `&waypoints=${onward.join('%7C')}` : '';
  return `${MAPS}/dir/?api=1&origin=${origin}&destination=${destination}${waypoints}&travelmode=driving`;
}
