import { t } from '@lingui/core/macro';
import { isBooking } from '@private-driver/core/lifecycle';
import { formatPrice } from '@private-driver/core/money';
import { awaitsPayer, paymentState } from '@private-driver/core/payment';
import { paymentWords } from '@private-driver/core/words/payments';
import { PricePanel } from '../trip/PricePanel';
import { Text } from '../ui/Text';

const TONES = {
  due: 'accent',
  held: 'accent',
  checking: 'info',
  processing: 'info',
  cancelled: 'danger',
  declined: 'danger',
  payee: 'danger',
  disputed: 'danger',
  paid: 'success',
};

/** The price of a booked request or offer, and how its payment stands for `role`. */
export function PaymentSummary({ trip: { status, onHold, payment }, priceCents, role }) {
  // Nothing is owed on a booking that is on hold or released, so only money that has moved shows.
  const binds = isBooking(status) && !onHold;
  if (!binds && (!payment || awaitsPayer(payment))) return null;

  const { title, message } = paymentWords(payment, role);
  return (
    <PricePanel label={t`Total, VAT included`} amount={formatPrice(priceCents)} note={message}>
      <Text
        variant="strong"
        tone={TONES[paymentState(payment)] ?? 'ink'}
        aria-live="polite"
        className="text-center"
      >
        {title}
      </Text>
    </PricePanel>
  );
}
