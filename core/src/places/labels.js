import { areasOf } from './areas.js';

/** Whether a place is an airport, a station or a port. */
export const isTerminal = ({ kind }) => kind === 'airport' || kind === 'station' || kind === 'port';

/** A place as one end of a trip: "Positano (SA)", "Roma Termini", "Lugano, Switzerland". */
export function placeLabel(place) {
  if (isTerminal(place) || place.name === place.country) return place.name;
  return place.country
    ? `${place.name}, ${place.country}`
    : `${place.name} (${place.provinceAbbr})`;
}

/** Where a place lies, for the second line of a suggestion: "Arzachena (SS) · Sardegna". */
export function placeContext(place) {
  if (place.country) return place.country;
  const { municipality, province, region } = areasOf(place);
  const within = place.kind === 'municipality' ? province : municipality;
  return `${within.name} (${province.abbr}) · ${region.name}`;
}
