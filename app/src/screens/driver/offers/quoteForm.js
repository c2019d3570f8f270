import { quoteBody } from '@private-driver/core/contracts';
import { decimalPrice, parsePrice } from '@private-driver/core/money';
import { z } from 'zod';
import { suggestedVehicle } from './offerLabels';

const { priceCents, kmIncluded } = quoteBody.shape;

const readKilometres = (typed) =>
  typed.trim() ? Number(typed.replace(/[.,](?=\d{3}$)/, '')) : null;

/** The server's own rules, with the price and the kilometres as they are typed. */
export const quoteForm = quoteBody.extend({
  priceCents: z
    .string()
    .transform(parsePrice)
    .pipe(z.number('Enter a price such as 120 or 120,50'))
    .pipe(priceCents),
  kmIncluded: z.string().transform(readKilometres).pipe(kmIncluded),
});

/** What the editor opens with: the driver's quote, or else their last inclusions. */
export function startingValues(offer, vehicles, lastInclusions) {
  const { quote } = offer;
  const terms = quote ?? lastInclusions;
  const vehicle =
    vehicles.find(({ id }) => id === quote?.vehicleId) ?? suggestedVehicle(vehicles, offer);
  return {
    priceCents: quote ? decimalPrice(quote.priceCents).replace(/\.00$/, '') : '',
    vehicleId: vehicle.id,
    message: quote?.message ?? '',
    tollsIncluded: terms.tollsIncluded,
    waitingMinutes: terms.waitingMinutes,
    childSeats: terms.childSeats,
    kmIncluded: offer.type === 'time' ? String(terms.kmIncluded ?? '') : '',
  };
}
