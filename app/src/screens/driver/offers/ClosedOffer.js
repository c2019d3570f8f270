import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { PaymentSummary } from '../../../components/booking/PaymentSummary';
import { Released } from '../../../components/booking/Released';
import { Callout } from '../../../components/ui/Callout';
import { OfferBody } from './OfferBody';
import { closedLine } from './offerLabels';

export function ClosedOffer({ offer, overtaken }) {
  const { quote } = offer;
  const price = quote && formatPrice(quote.priceCents);
  const wasBooked = offer.closedCode === 'released';
  return (
    <OfferBody
      offer={offer}
      notes={
        <>
          {wasBooked ? (
            <Released role="driver" trip={offer} />
          ) : (
            <Callout
              tone="muted"
              title={closedLine(offer)}
              message={price && t`Your quote was ${price}.`}
            />
          )}
          {overtaken}
        </>
      }
      lead={
        wasBooked && <PaymentSummary role="driver" priceCents={quote.priceCents} trip={offer} />
      }
    />
  );
}
