import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { formatItalianTime } from '@private-driver/core/words/time';
import { useState } from 'react';
import { PricePanel } from '../../../components/trip/PricePanel';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { Footer } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { useDeclineQuoteMutation } from '../../../store/tripsApi';
import { useNarrow } from '../../../styles/useNarrow';
import { ClashWarning } from './ClashWarning';
import { ConfirmButtons, usePayNowObstacle } from './ConfirmButtons';
import { OfferBody } from './OfferBody';
import { PaypalIdButton } from './PaypalIdButton';
import { QuoteTerms } from './QuoteTerms';

function Decline({ offer }) {
  const [decline] = useDeclineQuoteMutation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button compact variant="quiet" label={t`Decline`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={t`Decline this trip?`}
          message={t`The passenger is told, and you cannot quote for this request again.`}
          confirmLabel={t`Decline the trip`}
          onConfirm={() => decline({ requestId: offer.id, quoteId: offer.quote.id }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The passenger has accepted: the driver confirms, and so books the trip, or declines. */
export function AcceptedOffer({ offer, driver, reload, overtaken }) {
  const lacksPaypalId = usePayNowObstacle(offer.quote, driver) === 'no_paypal_id';
  // With little room, the large price and a third button in the footer would hide the trip.
  const narrow = useNarrow();
  const label = t`Your quote is accepted`;
  const price = formatPrice(offer.quote.priceCents);
  const when = formatItalianTime(offer.departAt, useNow());
  const note = t`The first accepted driver to confirm gets the job, and it binds you both.`;

  return (
    <>
      <OfferBody
        offer={offer}
        notes={
          <>
            {overtaken}
            <ClashWarning offer={offer} />
            {narrow ? (
              <Callout tone="accent" icon="checkmark-circle" title={label} />
            ) : (
              <PricePanel label={label} amount={price} note={note} />
            )}
          </>
        }
        lead={
          <>
            {narrow && <Text tone="muted">{note}</Text>}
            {narrow && <Decline offer={offer} />}
            {lacksPaypalId && <PaypalIdButton label={t`Add a PayPal ID`} />}
            <QuoteTerms offer={offer} driver={driver} />
          </>
        }
      />
      <Footer>
        {narrow && <Text variant="strong" className="text-center">{`${price} · ${when}`}</Text>}
        <ConfirmButtons offer={offer} driver={driver} reload={reload} />
        {!narrow && <Decline offer={offer} />}
      </Footer>
    </>
  );
}
