import { isLiveQuote } from '../lifecycle/index.js';
import { papersValid, paymentTime, quoteFits } from './fit.js';

// Every driver starts with five imagined reviews of four stars, which real ones soon outweigh.
const PRIOR = { stars: 4, reviews: 5 };
/** A driver with one star more may cost this many times as much and rank the same. */
const STAR_WORTH = 1.2;

/** The rating that ranks: one five-star review gives 4.2, and forty at 4.9 give 4.8. */
const trustedRating = ({ ratingAvg, ratingCount }) =>
  (ratingAvg * ratingCount + PRIOR.stars * PRIOR.reviews) / (ratingCount + PRIOR.reviews);

const ratingMerit = ({ driver }) => trustedRating(driver);
const priceMerit = (quote) => -quote.priceCents;

/** Each order's merits, which are compared in turn, highest first. */
export const QUOTE_SORTS = {
  fit: (quote, trip) => [
    quoteFits(quote, trip),
    papersValid(quote),
    STAR_WORTH ** ratingMerit(quote) / quote.priceCents,
  ],
  price: (quote) => [priceMerit(quote), ratingMerit(quote)],
  rating: (quote) => [ratingMerit(quote), priceMerit(quote)],
  newest: (quote) => [Date.parse(quote.sentAt)],
};

export const QUOTE_FILTERS = {
  fitting: quoteFits,
  payLater: (quote) => paymentTime(quote) === 'after',
  favourites: (quote) => quote.driver.favourite,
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
export function rankQuotes(quotes, trip, { sort = 'fit', ...switched } = {}) {
  const filters = Object.keys(QUOTE_FILTERS).filter((name) => switched[name]);
  return quotes
    .filter((quote) => filters.every((name) => QUOTE_FILTERS[name](quote, trip)))
    .map((quote) => ({
      quote,
      merits: [
        quote.status === 'booked',
        isLiveQuote(quote.status),
        ...QUOTE_SORTS[sort](quote, trip),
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
    bestRated: leaders(
      quotes,
      ratingMerit,
      (quote) => fits(quote) && ratingMerit(quote) > PRIOR.stars,
    ),
  };
}

/**
 * The prices of the live quotes that fit, in rising order, with the lowest, the median and the
 * highest, which are null when none fits.
 */
export function fittingPrices(quotes, trip) {
  const prices = liveQuotes(quotes)
    .filter((quote) => quoteFits(quote, trip))
    .map(({ priceCents }) => priceCents)
    .sort((a, b) => a - b);
  if (prices.length === 0) return { prices, lowest: null, middle: null, highest: null };
  const centre = (prices.length - 1) / 2;
  const middle = Math.round((prices[Math.floor(centre)] + prices[Math.ceil(centre)]) / 2);
  return { prices, lowest: prices[0], middle, highest: prices.at(-1) };
}
