const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** The straight-line distance between two `{lat, lng}` points, in kilometres. */
export function distanceKm(a, b) {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine =
    northward ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
