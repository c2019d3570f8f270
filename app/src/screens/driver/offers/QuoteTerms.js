import { inclusionsOf, TOLLS_EXTRA, vehicleName } from '@private-driver/core/words/terms';
import { View } from 'react-native';
import { Fact } from '../../../components/ui/Fact';
import { Section } from '../../../components/ui/Section';

/** What a quote that can no longer be edited promises. */
export function QuoteTerms({ quote }) {
  const { vehicle, message } = quote;
  return (
    <Section title="Your quote">
      <View className="gap-1.5">
        <Fact icon="car-sport-outline">{vehicleName(vehicle)}</Fact>
        {inclusionsOf(quote).map((line) => (
          <Fact key={line} icon="checkmark-circle" tone="success">
            {line}
          </Fact>
        ))}
        {!quote.tollsIncluded && <Fact icon="remove-circle-outline">{TOLLS_EXTRA}</Fact>}
        {Boolean(message) && <Fact icon="chatbox-outline">{message}</Fact>}
      </View>
    </Section>
  );
}
