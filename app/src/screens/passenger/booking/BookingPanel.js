import { plural, t } from '@lingui/core/macro';
import { actionsOf } from '@private-driver/core/lifecycle';
import { formatPrice } from '@private-driver/core/money';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AgreedTerms } from '../../../components/booking/AgreedTerms';
import { BookingContacts } from '../../../components/booking/BookingContacts';
import { OnHold } from '../../../components/booking/OnHold';
import { PaymentSummary } from '../../../components/booking/PaymentSummary';
import { Released } from '../../../components/booking/Released';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { useCancelRequestMutation, useKeepRequestMutation } from '../../../store/tripsApi';
import { DuplicateWarning, useStartRequest } from '../request';
import { BookedDriver } from './BookedDriver';
import { bookedQuoteOf } from './bookedQuote';
import { ShareBooking } from './ShareBooking';

function BookingState({ request }) {
  const { repeat } = useStartRequest();
  const keep = useKeepRequestMutation();
  const [release] = useCancelRequestMutation();
  const repeatButton = (
    <Button
      compact
      className="grow"
      variant={request.hold?.returned ? 'neutral' : 'primary'}
      icon="repeat"
      label={t`Repeat`}
      onPress={() => repeat(request)}
    />
  );

  if (request.onHold) {
    return (
      <>
        {request.hold.warned === 'passenger' && (
          <DuplicateWarning
            trip={request}
            ifOpen={t`You have another request open for this same trip.`}
            ifBooked={t`You have booked this same trip again. Release this booking unless you want two cars.`}
          />
        )}
        <OnHold role="passenger" trip={request} keep={keep} release={release}>
          {repeatButton}
        </OnHold>
      </>
    );
  }
  if (request.status === 'cancelled') return <Released role="passenger" trip={request} />;
  return (
    request.status === 'booked' && <Callout tone="success" title={t`Your driver has confirmed`} />
  );
}

function OwnReview({ review: { stars, text } }) {
  const title = plural(stars, { one: 'You gave # star', other: 'You gave # stars' });
  return <Callout tone="success" icon="star" title={title} message={text} />;
}

/** The driver, the payment, the terms and the review of a request that is or was booked. */
export function BookingPanel({ request }) {
  const navigation = useNavigation();
  const { id: requestId, status, onHold, payment, review } = request;
  const quote = bookedQuoteOf(request);
  const { driver, priceCents } = quote;
  const price = formatPrice(priceCents);
  const binding = status === 'booked' && !onHold;
  const can = actionsOf('passenger', request);

  return (
    <View className="gap-3">
      <BookingState request={request} />
      <PaymentSummary role="passenger" priceCents={priceCents} trip={request} />
      {can.pay && (
        <Button
          icon="logo-paypal"
          label={payment.status === 'failed' ? t`Retry payment` : t`Pay now`}
          accessibilityHint={t`Pay ${price} through PayPal`}
          onPress={() => navigation.navigate('Payment', { requestId })}
        />
      )}
      {can.review && (
        <Button
          variant={can.pay ? 'secondary' : 'primary'}
          icon="star"
          label={t`Rate`}
          onPress={() => navigation.navigate('Rate', { requestId })}
        />
      )}
      {review && <OwnReview review={review} />}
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
      {binding && <ShareBooking request={request} />}
      {status !== 'cancelled' && (
        <Card>
          <Section title={t`Agreed terms`}>
            <AgreedTerms quote={quote} trip={request} />
          </Section>
        </Card>
      )}
    </View>
  );
}
