import { MAX_COMPARED } from '@private-driver/core/comparison';

// The table's address names each quote by the start of its id, which is enough within one request.
const shortId = ({ id }) => id.slice(0, 8);

export const selectionParam = (quotes) => quotes.map(shortId).join('-');

/** The quotes that an address names, in its order. Names that match none are passed over. */
export const selectedQuotes = (quotes, param = '') =>
  [...new Set(param.split('-'))]
    .flatMap((name) => quotes.find((quote) => shortId(quote) === name) ?? [])
    .slice(0, MAX_COMPARED);
