import { BookingContacts } from '../../../components/booking/BookingContacts';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { PaymentSummary } from '../../../components/booking/PaymentSummary';
import { Body } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { isStranded } from './offerLabels';
import { OfferTrip } from './OfferTrip';
import { PaypalIdButton } from './PaypalIdButton';
import { QuoteTerms } from './QuoteTerms';

function standingOf(offer) {
  if (isStranded(offer)) {
    return {
      tone: 'danger',
      title: 'The passenger is no longer available',
      message: 'Their account was suspended or deleted, so do not count on this booking.',
    };
  }
  return offer.status === 'completed'
    ? { tone: 'success', title: 'Trip completed' }
    : { tone: 'success', title: 'Booked: the job is yours' };
}

export function BookedOffer({ offer, onChat }) {
  const { passenger, quote, payment, guestName, guestPhone } = offer;
  return (
    <Body>
      <Callout {...standingOf(offer)} />
      <OfferTrip offer={offer} withMap={false} />
      <PaymentSummary role="driver" priceCents={quote.priceCents} payment={payment} />
      {payment?.problem === 'payee' && <PaypalIdButton label="Check your PayPal ID" />}
      <Card>
        <Section title="Passenger">
          <Text variant="strong">{passenger.displayName}</Text>
          <BookingContacts
            party="passenger"
            binding={offer.status === 'booked' && !isStranded(offer)}
            phone={passenger.phone}
            email={passenger.email}
            unread={offer.unreadMessages}
            onChat={onChat}
          />
        </Section>
      </Card>
      {Boolean(guestPhone) && (
        <Card>
          <Section title="Guest">
            {Boolean(guestName) && <Text variant="strong">{guestName}</Text>}
            <BookingContacts phone={guestPhone} />
          </Section>
        </Card>
      )}
      <QuoteTerms quote={quote} />
    </Body>
  );
}
