import { formatPrice } from '../money.js';
import {
  inclusionsOf,
  paperFaultsOf,
  papersValidLine,
  ratingLine,
  shortfallsOf,
  TOLLS_EXTRA,
  vehicleName,
  vehicleRoom,
} from '../words/terms.js';
import { formatItalianTime } from '../words/time.js';
import { partySummary, tripTitle } from '../words/trip.js';
import { papersValid } from './fit.js';

// The quotes that a passenger has picked out, in words.

/** What the passenger will pay once one of these quotes is confirmed; null for fewer than two. */
export function priceRangeLine(accepted) {
  if (accepted.length < 2) return null;
  const prices = accepted.map(({ priceCents }) => priceCents);
  const ends = new Set([Math.min(...prices), Math.max(...prices)]);
  return `You will pay one of these: ${[...ends].map(formatPrice).join(' to ')}`;
}

function shortlistEntry(quote, trip, index) {
  const { driver, vehicle } = quote;
  const included = inclusionsOf(quote).join(', ');
  return [
    `${index + 1}. ${formatPrice(quote.priceCents)}: ${driver.displayName}, ${ratingLine(driver)}`,
    `${vehicleName(vehicle)} · ${vehicleRoom(vehicle)}`,
    ...shortfallsOf(quote, trip),
    included && `Included: ${included}`,
    !quote.tollsIncluded && TOLLS_EXTRA,
    papersValid(quote) && papersValidLine(trip),
    ...paperFaultsOf(quote),
  ]
    .filter(Boolean)
    .join('\n   ');
}

/** Plain text for a desk to forward to its guest. It holds nobody's contact details. */
export const shortlistText = (quotes, trip) =>
  [
    `${tripTitle(trip)}\n${formatItalianTime(trip.departAt)} (Italy time)\n${partySummary(trip)}`,
    ...quotes.map((quote, index) => shortlistEntry(quote, trip, index)),
    'Prices are totals for the trip, VAT included, and can change until accepted.',
  ].join('\n\n');
