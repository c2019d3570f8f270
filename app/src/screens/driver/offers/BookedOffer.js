import { t } from '@lingui/core/macro';
import { BookingContacts } from '../../../components/booking/BookingContacts';
import { OnHold } from '../../../components/booking/OnHold';
import { PaymentSummary } from '../../../components/booking/PaymentSummary';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useKeepOfferMutation, useReleaseOfferMutation } from '../../../store/tripsApi';
import { ClashWarning } from './ClashWarning';
import { OfferBody } from './OfferBody';
import { PaypalIdButton } from './PaypalIdButton';
import { QuoteTerms } from './QuoteTerms';

function BookingState({ offer }) {
  const keep = useKeepOfferMutation();
  const [release] = useReleaseOfferMutation();
  if (offer.onHold) return <OnHold role="driver" trip={offer} keep={keep} release={release} />;
  const title = offer.status === 'completed' ? t`Trip completed` : t`Booked: the job is yours`;
  return <Callout tone="success" title={title} />;
}

function Contacts({ offer, onChat }) {
  const { passenger, guestName, guestPhone } = offer;
  return (
    <>
      <Card>
        <Section title={t`Passenger`}>
          <Text variant="strong">{passenger.displayName}</Text>
          <BookingContacts
            party="passenger"
            binding={offer.status === 'booked' && !offer.onHold}
            phone={passenger.phone}
            email={passenger.email}
            unread={offer.unreadMessages}
            onChat={onChat}
          />
        </Section>
      </Card>
      {Boolean(guestPhone) && (
        <Card>
          <Section title={t`Guest`}>
            {Boolean(guestName) && <Text variant="strong">{guestName}</Text>}
            <BookingContacts phone={guestPhone} />
          </Section>
        </Card>
      )}
    </>
  );
}

export function BookedOffer({ offer, driver, onChat }) {
  return (
    <OfferBody
      offer={offer}
      notes={
        <>
          <BookingState offer={offer} />
          <ClashWarning offer={offer} />
        </>
      }
      lead={
        <>
          <PaymentSummary role="driver" priceCents={offer.quote.priceCents} trip={offer} />
          {offer.payment?.problem === 'payee' && <PaypalIdButton label={t`Check your PayPal ID`} />}
          <Contacts offer={offer} onChat={onChat} />
        </>
      }
    >
      <QuoteTerms offer={offer} driver={driver} />
    </OfferBody>
  );
}
