import { formatPrice } from '@private-driver/core/money';
import { describePayment } from './paymentState';
import { PricePanel } from '../trip/PricePanel';
import { Text } from '../ui/Text';

/** A booking's price and how its payment stands for `role`. */
export function PaymentSummary({ priceCents, payment, role }) {
  const { tone, title, message } = describePayment(payment, role);
  return (
    <PricePanel label="Total, VAT included" amount={formatPrice(priceCents)} note={message}>
      <Text
        variant="strong"
        tone={tone === 'muted' ? 'ink' : tone}
        aria-live="polite"
        className="text-center"
      >
        {title}
      </Text>
    </PricePanel>
  );
}
