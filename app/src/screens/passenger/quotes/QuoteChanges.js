import { t } from '@lingui/core/macro';
import { shortfallsOf } from '@private-driver/core/words/terms';
import { View } from 'react-native';
import { Fact } from '../../../components/ui/Fact';
import { Text } from '../../../components/ui/Text';

function Change({ label, before, after }) {
  return (
    <View
      accessible
      role="listitem"
      aria-label={t`${label}: was ${before}, now ${after}`}
      className="flex-row gap-2 border-b border-hairline py-1"
    >
      <Text variant="small" className="w-[30%]">
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-x-1">
        <Text variant="small" className="max-w-full line-through">
          {before}
        </Text>
        <Text variant="small" tone="ink" className="max-w-full">
          {`→ ${after}`}
        </Text>
      </View>
    </View>
  );
}

/** Each of `quoteChanges`, old and new, and whatever room the quote now lacks. */
export function QuoteChanges({ changes, quote, trip }) {
  const shortfalls = shortfallsOf(quote, trip).join(' · ');
  return (
    <View role="alert" className="gap-2">
      <View role="list" className="border-t border-hairline">
        {changes.map(({ key, ...change }) => (
          <Change key={key} {...change} />
        ))}
      </View>
      {Boolean(shortfalls) && (
        <Fact icon="alert-circle" tone="danger">
          {shortfalls}
        </Fact>
      )}
    </View>
  );
}
