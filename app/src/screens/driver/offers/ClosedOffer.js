import { formatPrice } from '@private-driver/core/money';
import { Callout } from '../../../components/ui/Callout';
import { Body } from '../../../components/ui/Screen';
import { OfferTrip } from './OfferTrip';

export function ClosedOffer({ offer }) {
  const { closedReason, quote } = offer;
  return (
    <Body>
      <Callout
        tone="muted"
        title={closedReason}
        message={quote && `Your quote was ${formatPrice(quote.priceCents)}.`}
      />
      <OfferTrip offer={offer} />
    </Body>
  );
}
