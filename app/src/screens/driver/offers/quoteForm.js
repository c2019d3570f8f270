import { t } from '@lingui/core/macro';
import { quoteBody } from '@private-driver/core/contracts';
import { i18n } from '@private-driver/core/language';
import { parsePrice } from '@private-driver/core/money';
import { vehicleFits, vehicleFor } from '@private-driver/core/trip';
import { z } from 'zod';
import { termsIn } from './inclusionsSlice';

/** "120" or "120,50": an amount as the driver would type it. */
export const typedPrice = (cents) =>
  i18n.number(cents / 100, { useGrouping: false, minimumFractionDigits: cents % 100 ? 2 : 0 });

const optional = (read) => (text) => (text.trim() ? (read(text) ?? NaN) : null);
const readWhole = (text) => Number(text.trim().replace(/[.,](?=\d{3}$)/, ''));

/** The fields that are typed as text, each with how it is read and written. */
const TYPED_TERMS = {
  kmIncluded: [optional(readWhole), String],
  freeCancelHours: [optional(readWhole), String],
  extraHourCents: [optional(parsePrice), typedPrice],
  extraKmCents: [optional(parsePrice), typedPrice],
};
const mapTypedTerms = (convert) =>
  Object.fromEntries(
    Object.entries(TYPED_TERMS).map(([name, ways]) => [name, convert(name, ways)]),
  );

/** What the driver's rates make of the trip with the chosen vehicles, or null. */
export function suggestionFor({ suggestions = [] }, { vehicleId, vehicleCount }) {
  const one = suggestions.find((suggestion) => suggestion.vehicleId === vehicleId);
  if (!one || !(vehicleCount >= 1)) return null;
  return { priceCents: one.priceCents * vehicleCount, parts: one.parts, vehicleCount };
}

/** The price box's text. It is null in the form, and follows the suggestion, until it is typed in. */
export function priceText(offer, values) {
  const suggestion = suggestionFor(offer, values);
  return values.priceCents ?? (suggestion ? typedPrice(suggestion.priceCents) : '');
}

/** The form's values as a `quoteBody`, unchecked. What cannot be read is null or NaN. */
export const readForm = (offer, values) => ({
  ...values,
  priceCents: parsePrice(priceText(offer, values)),
  ...mapTypedTerms((name, [read]) => read(values[name])),
});

/** The server's own rules, over what is typed. */
export const quoteForm = (offer) =>
  z.preprocess(
    (values) => readForm(offer, values),
    quoteBody.extend({
      priceCents: z.number(t`Enter a price such as 120 or 120,50`).pipe(quoteBody.shape.priceCents),
    }),
  );

const hasRates = ({ rates }) => Boolean(rates?.perKmCents || rates?.perHourCents);

/** The smallest vehicle that takes the party, and of those one with rates if there is any. */
function firstChoice(vehicles, offer) {
  const priced = vehicles.filter((vehicle) => hasRates(vehicle) && vehicleFits(vehicle, offer));
  return vehicleFor(priced.length ? priced : vehicles, offer);
}

/** What the editor opens with: the driver's quote, or else their last terms. */
export function startingValues(offer, vehicles, lastTerms) {
  const { quote } = offer;
  const terms = termsIn(quote ?? lastTerms);
  const vehicle =
    vehicles.find(({ id }) => id === quote?.vehicleId) ?? firstChoice(vehicles, offer);
  return {
    priceCents: quote ? typedPrice(quote.priceCents) : null,
    vehicleId: vehicle.id,
    vehicleCount: quote?.vehicleCount ?? 1,
    message: quote?.message ?? '',
    ...terms,
    ...mapTypedTerms((name, [, write]) => (terms[name] === null ? '' : write(terms[name]))),
    ...(offer.type !== 'time' && { kmIncluded: '' }),
  };
}
