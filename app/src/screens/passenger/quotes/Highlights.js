import { plural, t } from '@lingui/core/macro';
import { refusalWords } from '@private-driver/core/words/refusals';
import { isBenefit, paperFaultsOf, shortfallsOf, termsOf } from '@private-driver/core/words/terms';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { classes } from '../../../utils/classes';

const DECIDING = ['payment', 'tolls', 'waiting', 'cancellation'];
const DECIDING_BY_TYPE = { transfer: DECIDING, time: [...DECIDING, 'distance', 'extraHour'] };

/** What is wrong with a quote, then what it offers that some other does not, as `[tone, texts]`. */
function highlightsOf(quote, trip, commonKeys) {
  if (quote.closedCode === 'driver_unavailable')
    return [['muted', [refusalWords(quote.closedCode)]]];
  const deciding = termsOf(quote, trip).filter(
    ({ key, caution }) => caution || DECIDING_BY_TYPE[trip.type].includes(key),
  );
  const briefs = (test) => deciding.filter(test).map(({ brief }) => brief);
  return [
    ['danger', [...shortfallsOf(quote, trip), ...paperFaultsOf(quote)]],
    ['info', quote.lastMove === 'papers' ? [t`Papers have changed`] : []],
    ['accent', briefs(({ caution }) => caution)],
    ['ink', briefs((term) => isBenefit(term) && !commonKeys.includes(term.key))],
  ];
}

/** A row's few words on a quote. `commonKeys` names the terms that every quote has. */
export function Highlights({ quote, trip, commonKeys, showsTerms, className }) {
  const { unreadMessages } = quote;
  const unread = plural(unreadMessages, { one: '# unread', other: '# unread' });
  const items = [
    ['info', unreadMessages ? [unread] : []],
    ...(showsTerms ? highlightsOf(quote, trip, commonKeys.split(',')) : []),
  ].flatMap(([tone, texts]) => texts.map((text) => ({ tone, text })));

  return (
    <View className={classes('flex-row flex-wrap gap-x-1', className)}>
      {items.map(({ tone, text }, index) => (
        <View
          key={text}
          className={classes('flex-row gap-1', tone === 'danger' ? 'w-full' : 'max-w-full')}
        >
          <Text variant="small" tone={tone} className="shrink">
            {text}
          </Text>
          {index < items.length - 1 && tone !== 'danger' && (
            <Text aria-hidden variant="small">
              ·
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
