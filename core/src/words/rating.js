import { perLanguage } from '../language.js';

const oneDecimal = perLanguage(
  (tag) => new Intl.NumberFormat(tag, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
);

/** "4.0", or "4,0" in Italian. */
export const formatRating = (average) => oneDecimal().format(average);
