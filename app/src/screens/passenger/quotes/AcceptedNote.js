import { priceRangeLine } from '@private-driver/core/comparison';
import { formatPrice } from '@private-driver/core/money';
import { View } from 'react-native';
import { Fact } from '../../../components/ui/Fact';

export const acceptedOf = (quotes) => quotes.filter(({ status }) => status === 'accepted');

/** What the passenger has committed to while the drivers have yet to confirm. */
export function AcceptedNote({ quotes }) {
  const accepted = acceptedOf(quotes);
  if (accepted.length === 0) return null;
  return (
    <View role="status">
      <Fact icon="hourglass-outline" tone="info">
        {priceRangeLine(accepted) ??
          `Waiting for the driver to confirm ${formatPrice(accepted[0].priceCents)}`}
      </Fact>
    </View>
  );
}
