import { formatPrice } from '../money.js';
import { DOCUMENT_TYPES, PUBLIC_DOCUMENTS } from '../papers.js';
import { italianDay } from '../time.js';
import { formatDay } from './time.js';
import { counted, vehicleFits } from '../trip.js';

// What one quote offers for one trip, in the words that every screen and e-mail uses.

/** "Tolls and parking", "60 min free waiting", and so on. */
export const inclusionsOf = ({ tollsIncluded, waitingMinutes, childSeats, kmIncluded }) =>
  [
    tollsIncluded && 'Tolls and parking',
    waitingMinutes && `${waitingMinutes} min free waiting`,
    childSeats && counted(childSeats, 'child seat'),
    kmIncluded && `Up to ${kmIncluded} km`,
  ].filter(Boolean);

/** Said aloud, since tolls are the usual surprise on the bill. */
export const TOLLS_EXTRA = 'Tolls and parking not included';

export const vehicleName = ({ make, model }) => `${make} ${model}`;

export const vehicleRoom = ({ seats, luggage }) =>
  `${counted(seats, 'seat')} · ${counted(luggage, 'bag')}`;

/** The price for each hour of a time-based trip, or each person of a party; null for one person. */
export function unitPrice({ priceCents }, { type, durationHours, passengers }) {
  const [units, unit] = type === 'time' ? [durationHours, 'an hour'] : [passengers, 'a person'];
  if (type !== 'time' && units === 1) return null;
  return `${formatPrice(Math.round(priceCents / units))} ${unit}`;
}

export const quoteFits = (quote, trip) =>
  vehicleFits(quote.vehicle, trip) && quote.childSeats >= trip.childSeats;

/** Each way in which a quote is too small for the party. */
export const shortfallsOf = ({ vehicle, childSeats }, trip) =>
  [
    [trip.passengers - vehicle.seats, 'seat'],
    [trip.luggage - vehicle.luggage, 'bag space'],
    [trip.childSeats - childSeats, 'child seat'],
  ]
    .filter(([missing]) => missing > 0)
    .map(([missing, what]) => `${counted(missing, what)} short`);

const PAPER_WORDS = {
  unchecked: 'Not checked',
  no_expiry: 'Expiry not given',
  expires: 'Expires before your trip',
};

export const papersValid = ({ papers }) =>
  PUBLIC_DOCUMENTS.every((type) => papers[type] === 'valid');

/** "Insurance: Expires before your trip", for each paper that does not hold on the day of travel. */
export const paperFaultsOf = ({ papers }) =>
  PUBLIC_DOCUMENTS.filter((type) => papers[type] !== 'valid').map(
    (type) => `${DOCUMENT_TYPES[type].label}: ${PAPER_WORDS[papers[type]]}`,
  );

export const papersValidLine = ({ departAt }) =>
  `Licences and insurance verified, valid on ${formatDay(italianDay(departAt), 'short')}`;

/** "★ 4.9 (31)", or "New" for a driver without reviews. */
export const ratingLine = ({ ratingAvg, ratingCount }) =>
  ratingCount ? `★ ${ratingAvg.toFixed(1)} (${ratingCount})` : 'New';

export const recommendedLine = ({ recommendations }) =>
  recommendations
    ? `Recommended by ${counted(recommendations, 'hotel or agency', 'hotels and agencies')}`
    : null;
