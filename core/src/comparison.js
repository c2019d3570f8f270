import { isLiveQuote } from './lifecycle/index.js';
import { formatPrice } from './money.js';
import {
  inclusionsOf,
  paperFaultsOf,
  papersValid,
  papersValidLine,
  quoteFits,
  ratingLine,
  shortfallsOf,
  TOLLS_EXTRA,
  unitPrice,
  vehicleName,
  vehicleRoom,
} from './terms.js';
import { formatItalianTime } from './time.js';
import { partySummary, tripTitle } from './trip.js';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 4;

// Every driver starts with five imagined reviews of four stars, which real ones soon outweigh.
const PRIOR = { stars: 4, reviews: 5 };
/** A driver with one star more may cost this many times as much and rank the same. */
const STAR_WORTH = 1.2;

/** The rating that ranks: one five-star review gives 4.2, and forty at 4.9 give 4.8. */
export const trustedRating = ({ ratingAvg, ratingCount }) =>
  (ratingAvg * ratingCount + PRIOR.stars * PRIOR.reviews) / (ratingCount + PRIOR.reviews);

const ratingMerit = ({ driver }) => (driver.ratingCount ? trustedRating(driver) : 0);
const priceMerit = (quote) => -quote.priceCents;

/** Each order, with the sentence that explains it. `merits` are compared in turn, highest first. */
export const QUOTE_SORTS = {
  fit: {
    label: 'Best fit',
    explanation: 'Enough room and valid papers first, then price against rating.',
    merits: (quote, trip) => [
      quoteFits(quote, trip),
      papersValid(quote),
      STAR_WORTH ** trustedRating(quote.driver) / quote.priceCents,
    ],
  },
  price: {
    label: 'Price',
    explanation: 'Lowest first. Every price is the total for the trip, VAT included.',
    merits: (quote) => [priceMerit(quote), ratingMerit(quote)],
  },
  rating: {
    label: 'Rating',
    explanation: 'Highest first, and many good reviews count for more than a few.',
    merits: (quote) => [ratingMerit(quote), priceMerit(quote)],
  },
  newest: {
    label: 'Newest',
    explanation: 'The latest quote first.',
    merits: (quote) => [Date.parse(quote.sentAt)],
  },
};

function byMerits(a, b) {
  const deciding = a.merits.findIndex((merit, index) => merit !== b.merits[index]);
  if (deciding >= 0) return b.merits[deciding] - a.merits[deciding];
  return a.quote.id < b.quote.id ? -1 : 1;
}

/**
 * The quotes that pass the filters, best first. Whatever the sort, a booked quote leads and those
 * that can no longer be taken come last. Ties go to the earlier quote.
 */
export function rankQuotes(quotes, trip, { sort = 'fit', fitting, favourites } = {}) {
  return quotes
    .filter((quote) => !fitting || quoteFits(quote, trip))
    .filter((quote) => !favourites || quote.driver.favourite)
    .map((quote) => ({
      quote,
      merits: [
        quote.status === 'booked',
        isLiveQuote(quote.status),
        ...QUOTE_SORTS[sort].merits(quote, trip),
        -Date.parse(quote.sentAt),
      ],
    }))
    .sort(byMerits)
    .map(({ quote }) => quote);
}

export const liveQuotes = (quotes) => quotes.filter(({ status }) => isLiveQuote(status));

/** The ids of the contenders with the highest merit; none when every live quote would be named. */
function leaders(quotes, merit, contends = () => true) {
  const live = liveQuotes(quotes);
  const contenders = live.filter(contends);
  const top = Math.max(...contenders.map(merit));
  const best = contenders.filter((quote) => merit(quote) === top);
  return best.length === live.length ? [] : best.map(({ id }) => id);
}

/** The ids that earn "Lowest price" and "Best rated", which only live quotes that fit can. */
export function quoteBadges(quotes, trip) {
  const fits = (quote) => quoteFits(quote, trip);
  return {
    lowestPrice: leaders(quotes, priceMerit, fits),
    bestRated: leaders(quotes, ratingMerit, (quote) => fits(quote) && quote.driver.ratingCount > 0),
  };
}

/** A row in which more is better, and less than the trip `needs` is a fault. */
const amountRow = (label, amount, { needs = 0, say = String } = {}) => ({
  label,
  text: (quote) => say(amount(quote)),
  fault: (quote) => amount(quote) < needs,
  merit: amount,
});
const orElse = (nothing, unit) => (amount) => (amount ? `${amount}${unit}` : nothing);

function tableRows(trip, badges) {
  const isTimed = trip.type === 'time';
  return [
    {
      key: 'price',
      label: 'Total price',
      text: (quote) => formatPrice(quote.priceCents),
      note: (quote) => (quoteFits(quote, trip) ? unitPrice(quote, trip) : 'Does not fit'),
      best: badges.lowestPrice,
    },
    { label: 'Rating', text: ({ driver }) => ratingLine(driver), best: badges.bestRated },
    {
      key: 'vehicle',
      label: 'Vehicle',
      text: ({ vehicle }) => vehicle.model,
      note: ({ vehicle }) => vehicle.make,
      best: [],
    },
    amountRow(`Seats (${trip.passengers} needed)`, ({ vehicle }) => vehicle.seats, {
      needs: trip.passengers,
    }),
    amountRow(`Bags (${trip.luggage} needed)`, ({ vehicle }) => vehicle.luggage, {
      needs: trip.luggage,
    }),
    trip.childSeats > 0 &&
      amountRow(`Child seats (${trip.childSeats} needed)`, (quote) => quote.childSeats, {
        needs: trip.childSeats,
      }),
    amountRow('Tolls and parking', (quote) => Number(quote.tollsIncluded), {
      say: (included) => (included ? 'Included' : 'Extra'),
    }),
    amountRow('Free waiting', (quote) => quote.waitingMinutes, { say: orElse('None', ' min') }),
    isTimed &&
      amountRow('Distance included', (quote) => quote.kmIncluded ?? 0, {
        say: orElse('Not stated', ' km'),
      }),
    {
      label: 'Papers on the day',
      text: (quote) => paperFaultsOf(quote).join('\n') || 'Valid',
      fault: (quote) => !papersValid(quote),
      merit: () => 1,
    },
    amountRow('Recommended by hotels and agencies', ({ driver }) => driver.recommendations, {
      say: orElse('None', ''),
    }),
  ].filter(Boolean);
}

/** Rows of `{key, label, cells}`, with a cell `{text, note, fault, best}` for each quote. */
export function comparisonTable(quotes, trip) {
  return tableRows(trip, quoteBadges(quotes, trip)).map(
    ({ label, key = label, text, note = () => null, fault = () => false, merit, best }) => {
      const bestIds = best ?? leaders(quotes, merit, (quote) => !fault(quote));
      const cells = quotes.map((quote) => ({
        text: text(quote),
        note: note(quote),
        fault: fault(quote),
        best: bestIds.includes(quote.id),
      }));
      return { key, label, cells };
    },
  );
}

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
