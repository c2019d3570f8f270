import { formatPrice } from '@private-driver/core/money';
import { counted } from '@private-driver/core/trip';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { BookingContacts } from '../../../components/booking/BookingContacts';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { PaymentSummary } from '../../../components/booking/PaymentSummary';
import { useRepeatTrip } from '../request/useRepeatTrip';
import {
  bookedQuoteOf,
  canPay,
  describePayment,
  hasLostDriver,
} from '../../../components/booking/paymentState';
import { BookedDriver } from './BookedDriver';

function Stranded({ request }) {
  const { repeat } = useRepeatTrip();
  return (
    <Callout
      tone="danger"
      title="Your driver is no longer available"
      message="Do not count on this booking. Repeat the request to get quotes from other drivers."
    >
      <Button compact icon="repeat" label="Repeat" onPress={() => repeat(request)} />
    </Callout>
  );
}

/** The driver, the payment and the review of a booked or completed request. */
export function BookingPanel({ request }) {
  const navigation = useNavigation();
  const { id: requestId, status, payment, review } = request;
  const quote = bookedQuoteOf(request);
  const { driver, priceCents } = quote;
  const stranded = hasLostDriver(request);
  const binding = status === 'booked' && !stranded;
  const payable = canPay(request);
  // Nothing is owed to a driver who has gone, so only money that has moved is shown.
  const showsPayment = !stranded || (payment && !describePayment(payment, 'passenger').payable);

  return (
    <View className="gap-3">
      {stranded && <Stranded request={request} />}
      {binding && <Callout tone="success" title="Your driver has confirmed" />}
      {showsPayment && (
        <PaymentSummary role="passenger" priceCents={priceCents} payment={payment} />
      )}
      {payable && (
        <Button
          icon="logo-paypal"
          label={payment.status === 'failed' ? 'Retry payment' : 'Pay now'}
          accessibilityHint={`Pay ${formatPrice(priceCents)} through PayPal`}
          onPress={() => navigation.navigate('Payment', { requestId })}
        />
      )}
      {status === 'completed' && !review && (
        <Button
          variant={payable ? 'secondary' : 'primary'}
          icon="star"
          label="Rate"
          onPress={() => navigation.navigate('Rate', { requestId })}
        />
      )}
      {review && (
        <Callout
          tone="success"
          icon="star"
          title={`You gave ${counted(review.stars, 'star')}`}
          message={review.text}
        />
      )}
      <Card>
        <BookedDriver
          quote={quote}
          onPress={
            driver.available ? () => navigation.navigate('Driver', { driverId: driver.id }) : null
          }
        />
        <BookingContacts
          party="driver"
          binding={binding}
          phone={driver.phone}
          email={driver.email}
          unread={quote.unreadMessages}
          onChat={() => navigation.navigate('Chat', { requestId, driverId: driver.id })}
        />
      </Card>
    </View>
  );
}
