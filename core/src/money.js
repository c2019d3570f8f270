import { perLanguage } from './language.js';
import { plainForm } from './typedText.js';

export const MIN_PRICE_CENTS = 100;
export const MAX_PRICE_CENTS = 5_000_000;

const CURRENCY_AT_EITHER_END = /^(?:€|euro?)\s*(.*)$|^(.*?)\s?(?:€|euros?|eur)$/i;
// Three digits after a separator are thousands; one or two are cents. The two separators differ.
const AMOUNT =
  /^(?:(?<plain>\d{1,9})|(?<grouped>[1-9]\d{0,2}(?<gap>[., '])\d{3}(?:\k<gap>\d{3})?))(?:(?<mark>[.,])(?:(?<cents>\d{1,2})|[-–—=]{1,2})?)?$/;

/** Reads a price as people type it ("1.200,50", "€ 120.–") into cents, or null when it is none. */
export function parsePrice(text) {
  if (typeof text !== 'string') return null;
  const typed = plainForm(text).replace(/\s+/g, ' ').replaceAll('’', "'");
  const [, afterSign, beforeSign] = CURRENCY_AT_EITHER_END.exec(typed) ?? [];
  const match = AMOUNT.exec(afterSign ?? beforeSign ?? typed);
  if (!match) return null;

  const { plain, grouped, gap, mark, cents = '' } = match.groups;
  if (gap && gap === mark) return null;
  return Number(plain ?? grouped.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** "120.50": the form that PayPal takes and that parsePrice reads back. */
export function decimalPrice(cents) {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

const euroFormats = perLanguage((tag) =>
  [0, 2].map(
    (minimumFractionDigits) =>
      new Intl.NumberFormat(tag, {
        style: 'currency',
        currency: 'EUR',
        useGrouping: true,
        minimumFractionDigits,
      }),
  ),
);

/** "€1,200" or "€120.50"; in Italian "1.200 €" or "120,50 €". */
export const formatPrice = (cents) => euroFormats()[cents % 100 ? 1 : 0].format(cents / 100);
