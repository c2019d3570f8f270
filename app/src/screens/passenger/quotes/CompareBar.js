import { plural, t } from '@lingui/core/macro';
import { liveQuotes, MAX_COMPARED, MIN_COMPARED } from '@private-driver/core/comparison';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { AcceptedNote } from './AcceptedNote';
import { selectionParam } from './selection';

function compareLabel(count, picked) {
  if (count > MAX_COMPARED) return t`Pick at most ${MAX_COMPARED}`;
  if (count < MIN_COMPARED) return picked ? t`Pick one more` : t`Compare`;
  return picked ? t`Compare ${count} quotes` : t`Compare top ${count}`;
}

/** Whatever changes live is said here, below the list, where it can push no row aside. */
export function CompareBar({ request, order: { outOfOrder, newCount }, shortlist, onSort }) {
  const navigation = useNavigation();
  const { quotes, picked } = shortlist;
  const liveCount = liveQuotes(request.quotes).length;

  return (
    <>
      <AcceptedNote quotes={request.quotes} />
      <View className="flex-row items-center justify-between gap-2">
        <View aria-live="polite" className="w-2/5 max-w-48">
          {outOfOrder ? (
            <Button
              compact
              tight
              variant="neutral"
              icon="swap-vertical"
              label={
                newCount
                  ? plural(newCount, { one: 'Sort # new', other: 'Sort # new' })
                  : t`Sort again`
              }
              onPress={onSort}
            />
          ) : (
            <Text tone="muted">
              {plural(liveCount, { one: '# live quote', other: '# live quotes' })}
            </Text>
          )}
        </View>
        <Button
          compact
          tight
          className="max-w-xs flex-1"
          variant={picked ? 'primary' : 'secondary'}
          label={compareLabel(quotes.length, picked)}
          disabled={quotes.length < MIN_COMPARED || quotes.length > MAX_COMPARED}
          onPress={() =>
            navigation.navigate('Compare', {
              requestId: request.id,
              quotes: selectionParam(quotes),
            })
          }
        />
      </View>
    </>
  );
}
