// Guesses the lie of the land from the altitude and size of the settlements around a point.
import { distanceKm } from '../../core/src/places/distance.js';
import { nearestAmong, sum } from './geometry.js';
import { settlements } from './sources.js';

const NEIGHBOURS = 8;
const ROUGHEST_METRES = 350;
const TOWN_KM = 4;
const CITY_PEOPLE = 150000;
const CITY_RADIUS_KM_PER_ROOT_INHABITANT = 0.006;

const nearestSettlements = nearestAmong(settlements);
const nearestCities = nearestAmong(settlements.filter((town) => town.population > CITY_PEOPLE));

export const altitudeAt = (point) => nearestSettlements(point, { count: 1 })[0].altitude;

/** From 0 on a plain to 1 in the Alps. */
export function roughnessAt(point) {
  const heights = nearestSettlements(point, { count: NEIGHBOURS }).map((town) => town.altitude);
  const mean = sum(heights) / heights.length;
  const spread = Math.sqrt(sum(heights.map((height) => (height - mean) ** 2)) / heights.length);
  return Math.min(1, spread / ROUGHEST_METRES);
}

/** From 0 in the country to 1 in a city. */
export function crowdingAt(point) {
  const towns = nearestSettlements(point, { km: TOWN_KM, where: (town) => !town.isDistrict });
  const [city] = nearestCities(point, { count: 1 });
  const radiusKm = CITY_RADIUS_KM_PER_ROOT_INHABITANT * Math.sqrt(city.population);
  if (distanceKm(point, city) < radiusKm) return 1;
  return Math.min(1, Math.sqrt(sum(towns.map((town) => town.population)) / CITY_PEOPLE));
}
