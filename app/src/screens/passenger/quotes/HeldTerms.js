import { isLiveQuote } from '@private-driver/core/lifecycle';
import { inclusionsOf } from '@private-driver/core/words/terms';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { QuoteTerms } from './QuoteTerms';

const wordingOf = (quote) =>
  JSON.stringify([quote.vehicle, inclusionsOf(quote), quote.papers, quote.message]);

/**
 * New terms may take more lines or fewer, which would move every button below them. So the old ones
 * keep their room, hidden, until the passenger asks for the new or the list starts a new `round`.
 */
export function HeldTerms({ quote, trip, round }) {
  const [held, setHeld] = useState({ quote, round });
  const release = () => setHeld({ quote, round });
  // A quote that cannot be accepted has no button to protect.
  if (held.round !== round || (held.quote !== quote && !isLiveQuote(quote.status))) release();
  const changed = wordingOf(held.quote) !== wordingOf(quote);

  return (
    <View>
      <View aria-hidden={changed} style={{ opacity: changed ? 0 : 1 }}>
        <QuoteTerms quote={held.quote} trip={trip} />
      </View>
      {changed && (
        <View className="absolute inset-0 items-center justify-center rounded-field bg-info-tint p-3">
          <Button
            compact
            variant="neutral"
            icon="refresh"
            label="Show new terms"
            onPress={release}
          />
        </View>
      )}
    </View>
  );
}
