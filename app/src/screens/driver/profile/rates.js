import { t } from '@lingui/core/macro';
import { ratesBody } from '@private-driver/core/contracts';
import { formatPrice, parsePrice } from '@private-driver/core/money';
import { z } from 'zod';

const eachRate = (valueOf) =>
  Object.fromEntries(Object.keys(ratesBody.shape).map((name) => [name, valueOf(name)]));

const typedRate = z.string().transform((text, context) => {
  const cents = parsePrice(text);
  if (cents === null && text.trim()) context.addIssue(t`Enter an amount such as 60 or 1.50`);
  return cents;
});

/** Reads the rates as people type prices. A blank one is cleared. */
export const ratesForm = z.object(eachRate((name) => typedRate.pipe(ratesBody.shape[name])));

export const typedRates = (rates) =>
  eachRate((name) =>
    Number.isInteger(rates?.[name]) ? formatPrice(rates[name]).replace(/[€\s]/g, '') : '',
  );

/** "At least €60 · €1.50 a km · €55 an hour", or null without rates. */
export function ratesLine(rates) {
  if (!rates) return null;
  const [minimum, km, hour] = [rates.minimumCents, rates.perKmCents, rates.perHourCents].map(
    (cents) => cents !== null && formatPrice(cents),
  );
  return [minimum && t`At least ${minimum}`, km && t`${km} a km`, hour && t`${hour} an hour`]
    .filter(Boolean)
    .join(' · ');
}
