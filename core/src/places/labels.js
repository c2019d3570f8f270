import { areasOf } from './areas.js';
import { shownName } from './names.js';

/** Whether a place is an airport, a station or a port. */
export const isTerminal = ({ kind }) => kind === 'airport' || kind === 'station' || kind === 'port';

/**
 * A place as a trip stores it: "Positano (SA)", "Roma Termini", "Lugano, Switzerland". It is the
 * same in every language; `shownName` words it for a reader.
 */
export function placeLabel(place) {
  if (isTerminal(place) || place.name === place.country) return place.name;
  return place.country
    ? `${place.name}, ${place.country}`
    : `${place.name} (${place.provinceAbbr})`;
}

/** A place's bare name in the language in use. */
export const placeName = ({ name }) => shownName(name);

/** Where a place lies, for the second line of a suggestion: "Arzachena (SS) · Sardegna". */
export function placeContext(place) {
  if (place.country) return shownName(place.country);
  const { municipality, province, region } = areasOf(place);
  const within = place.kind === 'municipality' ? province : municipality;
  return `${within.name} (${province.abbr}) · ${region.name}`;
}
