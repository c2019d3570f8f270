import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { priceRangeLine } from '@private-driver/core/words/comparison';
import { View } from 'react-native';
import { Fact } from '../../../components/ui/Fact';

export const acceptedOf = (quotes) => quotes.filter(({ status }) => status === 'accepted');

/** What the passenger has committed to while the drivers have yet to confirm. */
export function AcceptedNote({ quotes }) {
  const accepted = acceptedOf(quotes);
  if (accepted.length === 0) return null;
  const price = formatPrice(accepted[0].priceCents);
  return (
    <View role="status">
      <Fact icon="hourglass-outline" tone="info">
        {priceRangeLine(accepted) ?? t`Waiting for the driver to confirm ${price}`}
      </Fact>
    </View>
  );
}
