import { priceRangeLine } from '@private-driver/core/comparison';
import { quoteRefusal } from '@private-driver/core/lifecycle';
import { formatPrice } from '@private-driver/core/money';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Callout, Failure } from '../../../components/ui/Callout';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Dialog } from '../../../components/ui/Dialog';
import { PricePanel } from '../../../components/trip/PricePanel';
import { Text } from '../../../components/ui/Text';
import { useAcceptQuoteMutation } from '../../../store/tripsApi';
import { acceptedOf } from './AcceptedNote';
import { QuoteTerms } from './QuoteTerms';

const whatChanged = (seen, quote) =>
  seen.priceCents === quote.priceCents
    ? 'The price is the same. Check the other terms.'
    : `The price was ${formatPrice(seen.priceCents)} and is now ${formatPrice(quote.priceCents)}.`;

/**
 * Asks before accepting `seen`, the quote as it stood when Accept was tapped. A later version turns
 * the button off until it is ticked as read, so a tap that was on its way accepts nothing.
 */
export function AcceptDialog({ request, seen, onClose }) {
  const [accept, { isLoading, error }] = useAcceptQuoteMutation();
  const [readVersion, setReadVersion] = useState(seen.version);
  const quote = request.quotes.find(({ id }) => id === seen.id);
  const { id: quoteId, version, status, previousPriceCents } = quote;
  const price = formatPrice(quote.priceCents);

  const refusal = quoteRefusal('accept', { requestStatus: request.status, quoteStatus: status });
  // The news of this very acceptance can arrive ahead of its reply.
  if (refusal && !isLoading) {
    return (
      <Dialog
        title={refusal.message}
        onClose={onClose}
        actions={<Button variant="secondary" label="Close" onPress={onClose} />}
      />
    );
  }

  const changed = version !== seen.version;
  const read = readVersion === version;
  const range = priceRangeLine([...acceptedOf(request.quotes).filter((q) => q !== quote), quote]);

  async function confirm() {
    const { data } = await accept({ requestId: request.id, quoteId, version: readVersion });
    if (data) onClose();
  }

  return (
    <Dialog
      title={`Accept the quote from ${quote.driver.displayName}?`}
      onClose={onClose}
      actions={
        <>
          <Failure error={changed && error?.code === 'quote_changed' ? null : error} />
          {changed && (
            <ChoiceRow
              role="checkbox"
              title="I have read the new terms"
              chosen={read}
              onPress={() => setReadVersion(read ? seen.version : version)}
            />
          )}
          <Button label={`Accept ${price}`} busy={isLoading} disabled={!read} onPress={confirm} />
          <Button compact variant="quiet" label="Not now" onPress={onClose} />
        </>
      }
    >
      {changed && (
        <Callout
          tone="danger"
          title="The driver has changed this quote"
          message={whatChanged(seen, quote)}
        />
      )}
      <PricePanel
        label="Total, VAT included"
        amount={price}
        note={range ?? (previousPriceCents && `Was ${formatPrice(previousPriceCents)}`)}
      />
      <Text>
        You may accept several quotes. The first of those drivers to confirm is booked, and that
        binds you both.
      </Text>
      <QuoteTerms quote={quote} trip={request} />
    </Dialog>
  );
}
