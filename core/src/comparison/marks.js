import { papersValid, paymentTime, quoteShortfalls } from './fit.js';
import { leaders, quoteBadges } from './ranking.js';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 4;

/** A figure in which less is better, and any figure is better than none. */
const less = (figure) => -(figure ?? Infinity);

// Room is missing here: a spare seat is no better than enough seats.
const MERITS = {
  payment: (quote) => Number(paymentTime(quote) === 'after'),
  tolls: (quote) => Number(quote.tollsIncluded),
  waiting: (quote) => quote.waitingMinutes,
  cancellation: (quote) => less(quote.freeCancelHours),
  distance: (quote) => quote.kmIncluded ?? 0,
  extraHour: (quote) => less(quote.extraHourCents),
  extraKm: (quote) => less(quote.extraKmCents),
  papers: (quote) => Number(papersValid(quote)),
  recommendations: (quote) => quote.driver.recommendations,
};

/**
 * For quotes set side by side, the ids that are `best` and those `atFault`, each by the key of the
 * row. The lowest price is not best while its papers fail.
 */
export function comparisonMarks(quotes, trip) {
  const idsWhere = (test) => quotes.filter(test).map(({ id }) => id);
  const shortOf = (what) =>
    idsWhere((quote) => quoteShortfalls(quote, trip).some(({ code }) => code === what));
  const failingPapers = idsWhere((quote) => !papersValid(quote));
  const { lowestPrice, bestRated } = quoteBadges(quotes, trip);

  return {
    best: {
      price: lowestPrice.filter((id) => !failingPapers.includes(id)),
      rating: bestRated,
      ...Object.fromEntries(
        Object.entries(MERITS).map(([key, merit]) => [key, leaders(quotes, merit)]),
      ),
    },
    atFault: {
      seats: shortOf('seats'),
      bags: shortOf('bags'),
      childSeats: shortOf('child_seats'),
      papers: failingPapers,
    },
  };
}
