import { t } from '@lingui/core/macro';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout, Failure } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { PaymentSummary } from '../../../components/booking/PaymentSummary';
import { Released } from '../../../components/booking/Released';
import { Body, Footer } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { colors } from '../../../styles/tokens';
import { Approval } from './Approval';
import { BookedDriver } from './BookedDriver';
import { bookedQuoteOf } from './bookedQuote';
import { BookingScreen } from './BookingScreen';
import { useCheckout } from './useCheckout';

function Checkout({ request, reload, onDone }) {
  const { payable, busy, order, error, start, finish } = useCheckout(request, reload);
  const quote = bookedQuoteOf(request);

  if (busy) {
    return (
      <View className="flex-1 items-center justify-center gap-3">
        <ActivityIndicator size="large" aria-label={t`Waiting`} color={colors.accent} />
        <Text tone="muted">{t`Checking with PayPal…`}</Text>
      </View>
    );
  }

  const summary = (
    <>
      {request.onHold && (
        <Callout tone="danger" message={t`This booking is on hold, and cannot be paid.`} />
      )}
      {request.status === 'cancelled' && <Released role="passenger" trip={request} />}
      <PaymentSummary role="passenger" priceCents={quote.priceCents} trip={request} />
      <Card>
        <BookedDriver quote={quote} />
      </Card>
    </>
  );
  if (order) {
    return (
      <Approval url={order.approvalUrl} payable={payable} onExit={finish}>
        {summary}
      </Approval>
    );
  }

  return (
    <>
      <Body>{summary}</Body>
      <Footer>
        <Failure error={error} />
        {payable && <Button icon="refresh" label={t`Retry payment`} onPress={start} />}
        <Button
          compact={payable}
          variant={payable ? 'quiet' : 'primary'}
          label={t`Back to the booking`}
          onPress={onDone}
        />
      </Footer>
    </>
  );
}

export function PaymentScreen({ navigation, route: { params } }) {
  const { requestId } = params;
  return (
    <BookingScreen title={t`Payment`} requestId={requestId}>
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
