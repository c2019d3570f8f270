import { isLiveQuote } from '../lifecycle/index.js';
import { papersValid, quoteFits } from './fit.js';

// Every driver starts with five imagined reviews of four stars, which real ones soon outweigh.
const PRIOR = { stars: 4, reviews: 5 };
/** A driver with one star more may cost this many times as much and rank the same. */
const STAR_WORTH = 1.2;

/** The rating that ranks: one five-star review gives 4.2, and forty at 4.9 give 4.8. */
const trustedRating = ({ ratingAvg, ratingCount }) =>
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
export function leaders(quotes, merit, contends = () => true) {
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
