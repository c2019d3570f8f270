import { liveQuotes, MAX_COMPARED, MIN_COMPARED } from '@private-driver/core/comparison';
import { counted } from '@private-driver/core/trip';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { AcceptedNote } from './AcceptedNote';

function compareLabel(count, picked) {
  if (count > MAX_COMPARED) return `Pick at most ${MAX_COMPARED}`;
  if (count < MIN_COMPARED) return picked ? 'Pick one more' : 'Compare';
  return picked ? `Compare ${count} quotes` : `Compare top ${count}`;
}

/** Whatever changes live is said here, below the list, where it can push no card aside. */
export function CompareBar({ quotes, order, count, picked, ready, onSort, onCompare }) {
  return (
    <>
      <AcceptedNote quotes={quotes} />
      <View className="flex-row items-center gap-2">
        <View aria-live="polite" className="w-2/5">
          {order.outOfOrder ? (
            <Button
              compact
              tight
              variant="neutral"
              icon="swap-vertical"
              label={order.newCount ? `Sort ${order.newCount} new` : 'Sort again'}
              onPress={onSort}
            />
          ) : (
            <Text tone="muted">{counted(liveQuotes(quotes).length, 'live quote')}</Text>
          )}
        </View>
        <Button
          compact
          tight
          className="flex-1"
          variant={picked ? 'primary' : 'secondary'}
          label={compareLabel(count, picked)}
          disabled={!ready}
          onPress={onCompare}
        />
      </View>
    </>
  );
}
