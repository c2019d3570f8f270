import { findPlace, placeCount, recordAt } from './directory.js';
import { distanceKm } from './distance.js';

const MAX_KM = 30;
const MAX_DEGREES_OF_LATITUDE = MAX_KM / 111;
const AIRPORT_RADIUS_KM = { hub: 1.8, other: 1 };
const WEIGHT_OF_A_HUB = 60;
const SIZE_OF_A_LANDMARK = 20;
const KM_APART = 5;
const RADIUS_KM_PER_ROOT_INHABITANT = 0.0045;

// A town reaches further the more people it has: without this head start, the outskirts of a city
// would go to the small municipalities around it.
const radiusKm = (size) => RADIUS_KM_PER_ROOT_INHABITANT * 10 ** (size / 20);

const airportRadiusKm = (weight) => AIRPORT_RADIUS_KM[weight >= WEIGHT_OF_A_HUB ? 'hub' : 'other'];

/** The airport or town that a position is most likely in, or null when none is within 30 km. */
export function nearestPlace(lat, lng) {
  if (!Number.isFinite(lat) || !Number.isFinite(lng)) return null;
  const position = { lat, lng };
  let nearest = null;
  let shortest = Infinity;
  for (let row = 0, count = placeCount(); row < count; row += 1) {
    const { place, size, weight } = recordAt(row);
    if (Math.abs(place.lat - lat) > MAX_DEGREES_OF_LATITUDE) continue;
    const km = distanceKm(position, place);
    if (place.kind === 'airport' && km <= airportRadiusKm(weight)) return { ...place };
    if (km <= MAX_KM && km - radiusKm(size) < shortest) {
      nearest = { place, size };
      shortest = km - radiusKm(size);
    }
  }
  if (!nearest) return null;
  const { place, size } = nearest;
  const town = findPlace(place.municipality);
  if (!town) return { ...place };
  // A station, a sight or a central district tells the municipality, but its name would mislead.
  const isPlaceApart = size > SIZE_OF_A_LANDMARK && distanceKm(place, town) > KM_APART;
  return isPlaceApart ? { ...place } : town;
}
