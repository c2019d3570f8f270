import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout, Failure } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { PaymentSummary } from '../../../components/booking/PaymentSummary';
import { Body, Footer } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { colors } from '../../../styles/tokens';
import { bookedQuoteOf } from '../../../components/booking/paymentState';
import { Approval } from './Approval';
import { BookedDriver } from './BookedDriver';
import { BookingScreen } from './BookingScreen';
import { useCheckout } from './useCheckout';

function Checkout({ request, reload, onDone }) {
  const { payable, busy, order, error, start, finish } = useCheckout(request, reload);
  const quote = bookedQuoteOf(request);

  if (busy) {
    return (
      <View className="flex-1 items-center justify-center gap-3">
        <ActivityIndicator size="large" aria-label="Waiting" color={colors.accent} />
        <Text tone="muted">Checking with PayPal…</Text>
      </View>
    );
  }

  const summary = (
    <>
      {quote.driver.available ? null : (
        <Callout tone="danger" message="This driver is no longer available, and cannot be paid." />
      )}
      <PaymentSummary role="passenger" priceCents={quote.priceCents} payment={request.payment} />
      <Card>
        <BookedDriver quote={quote} />
      </Card>
    </>
  );
  if (order) {
    return (
      <Approval url={order.approvalUrl} onExit={finish}>
        {summary}
      </Approval>
    );
  }

  return (
    <>
      <Body>{summary}</Body>
      <Footer>
        <Failure error={error} />
        {payable && <Button icon="refresh" label="Retry payment" onPress={start} />}
        <Button
          compact={payable}
          variant={payable ? 'quiet' : 'primary'}
          label="Back to the booking"
          onPress={onDone}
        />
      </Footer>
    </>
  );
}

export function PaymentScreen({ navigation, route: { params } }) {
  const { requestId } = params;
  return (
    <BookingScreen title="Payment" requestId={requestId}>
      {(request, reload) => (
        <Checkout
          key={requestId}
          request={request}
          reload={reload}
          onDone={() => navigation.popTo('Request', { requestId })}
        />
      )}
    </BookingScreen>
  );
}
