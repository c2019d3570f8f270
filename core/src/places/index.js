export { areasOf, findArea, listAreas } from './areas.js';
export { findPlace, mainAirports } from './directory.js';
export { distanceKm } from './distance.js';
export { placeContext, placeLabel } from './labels.js';
export { nearestPlace } from './nearest.js';
export { matchedRanges } from './search/matched-ranges.js';
export { fold } from './search/normalise.js';
export { searchAreas } from './search/search-areas.js';
export { searchPlaces } from './search/search-places.js';
