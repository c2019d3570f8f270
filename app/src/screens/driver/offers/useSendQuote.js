import { useSaveQuoteMutation } from '../../../store/tripsApi';

const isSentAs = (quote, body) =>
  quote?.status === 'sent' && Object.entries(body).every(([name, value]) => quote[name] === value);

/** Sends a `quoteBody` and gives the quote. With no reply, `reload` tells whether it arrived. */
export function useSendQuote(offer, reload) {
  const [saveQuote] = useSaveQuoteMutation();
  return async (body) => {
    const { data, error } = await saveQuote({ requestId: offer.id, ...body });
    if (data) return data;
    const quote = error.code === 'unreachable' ? (await reload()).data?.quote : null;
    if (isSentAs(quote, body)) return quote;
    throw error;
  };
}
