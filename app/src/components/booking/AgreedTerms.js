import { shortfallsOf, termsOf } from '@private-driver/core/words/terms';
import { View } from 'react-native';
import { Fact } from '../ui/Fact';

/** Every term of a quote that can no longer be edited, what is not included too, and its message. */
export function AgreedTerms({ quote, trip }) {
  const terms = termsOf(quote, trip).sort((a, b) => b.stated - a.stated);
  return (
    <View className="gap-1.5">
      {shortfallsOf(quote, trip).map((shortfall) => (
        <Fact key={shortfall} icon="alert-circle" tone="danger">
          {shortfall}
        </Fact>
      ))}
      {terms.map(({ key, line, stated }) => (
        <Fact key={key} icon={stated ? 'checkmark' : 'remove'} tone={stated ? 'accent' : 'muted'}>
          {line}
        </Fact>
      ))}
      {Boolean(quote.message) && <Fact icon="chatbox-outline">{quote.message}</Fact>}
    </View>
  );
}
