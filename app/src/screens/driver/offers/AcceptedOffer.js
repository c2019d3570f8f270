import { formatPrice } from '@private-driver/core/money';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { PricePanel } from '../../../components/trip/PricePanel';
import { Body, Footer } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useServerInfoQuery } from '../../../store/accountApi';
import { useConfirmQuoteMutation, useDeclineQuoteMutation } from '../../../store/tripsApi';
import { OfferTrip } from './OfferTrip';
import { PaypalIdButton } from './PaypalIdButton';
import { QuoteTerms } from './QuoteTerms';

/** The passenger has accepted: the driver confirms, and so books the trip, or declines. */
export function AcceptedOffer({ offer, driver }) {
  const [confirm, attempt] = useConfirmQuoteMutation();
  const [decline] = useDeclineQuoteMutation();
  const [declining, setDeclining] = useState(false);
  const serverHasPaypal = useServerInfoQuery().data?.payNow !== false;
  const payNow = serverHasPaypal && Boolean(driver.paypalId);
  const ids = { requestId: offer.id, quoteId: offer.quote.id };

  function confirmation(paymentMode, possible = true) {
    const busy = attempt.isLoading && attempt.originalArgs.paymentMode === paymentMode;
    return {
      busy,
      disabled: !possible || (attempt.isLoading && !busy),
      onPress: () => confirm({ ...ids, paymentMode }),
    };
  }

  return (
    <>
      <Body>
        <PricePanel
          label="Your quote is accepted"
          amount={formatPrice(offer.quote.priceCents)}
          note="The first accepted driver to confirm gets the job, and it binds you both. The passenger pays now through PayPal, or later, after the trip."
        />
        {serverHasPaypal && !payNow && <PaypalIdButton label="Add a PayPal ID" />}
        <OfferTrip offer={offer} />
        <QuoteTerms quote={offer.quote} />
      </Body>
      <Footer>
        <Failure error={attempt.error} />
        {!payNow && (
          <Text variant="small" className="text-center">
            {serverHasPaypal
              ? 'Pay Now needs a PayPal ID in your profile'
              : 'Pay Now is off: this server is not set up for PayPal'}
          </Text>
        )}
        <Button compact={!payNow} label="Confirm & Pay Now" {...confirmation('pay_now', payNow)} />
        <Button
          compact={payNow}
          variant={payNow ? 'secondary' : 'primary'}
          label="Confirm & Pay Later"
          {...confirmation('pay_later')}
        />
        <Button compact variant="quiet" label="Decline" onPress={() => setDeclining(true)} />
      </Footer>
      {declining && (
        <ConfirmDialog
          danger
          title="Decline this trip?"
          message="The passenger is told, and you cannot quote for this request again."
          confirmLabel="Decline the trip"
          onConfirm={() => decline(ids).unwrap()}
          onClose={() => setDeclining(false)}
        />
      )}
    </>
  );
}
