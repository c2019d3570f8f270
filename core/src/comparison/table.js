import { formatPrice } from '../money.js';
import { paperFaultsOf, ratingLine, unitPrice } from '../words/terms.js';
import { papersValid, quoteFits } from './fit.js';
import { leaders, quoteBadges } from './ranking.js';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 4;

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
