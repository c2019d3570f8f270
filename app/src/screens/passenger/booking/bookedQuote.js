export const bookedQuoteOf = ({ quotes, bookedQuoteId }) =>
  quotes.find(({ id }) => id === bookedQuoteId);
