const MAPS = 'https://www.google.com/maps';

// A street or hotel is looked up by the maps app. A bare place goes by its position, which cannot be misread.
const spot = (name, detail, lat, lng) =>
  encodeURIComponent(detail ? `${detail}, ${name}` : `${lat},${lng}`);

/** A plain link to the way through a trip's points, or to its start when it has no other. */
export function mapsLink(trip) {
  const [origin, ...onward] = [
    spot(trip.fromName, trip.fromDetail, trip.fromLat, trip.fromLng),
    ...(trip.stops ?? []).map(({ name, detail, lat, lng }) => spot(name, detail, lat, lng)),
    trip.toName && spot(trip.toName, trip.toDetail, trip.toLat, trip.toLng),
  ].filter(Boolean);
  const destination = onward.pop();
  if (!destination) return `${MAPS}/search/?api=1&query=${origin}`;
  const waypoints = onward.length ? `&waypoints=${onward.join('%7C')}` : '';
  return `${MAPS}/dir/?api=1&origin=${origin}&destination=${destination}${waypoints}&travelmode=driving`;
}
