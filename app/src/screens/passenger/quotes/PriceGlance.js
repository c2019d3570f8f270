import { plural, t } from '@lingui/core/macro';
import { fittingPrices, liveQuotes } from '@private-driver/core/comparison';
import { formatPrice } from '@private-driver/core/money';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { classes } from '../../../utils/classes';

/** Prices closer than this many percent of the line share a dot. */
const DOT_STEP = 2;

function Plot({ prices, lowest, middle, highest }) {
  const along = (price) => (highest > lowest ? ((price - lowest) / (highest - lowest)) * 100 : 50);
  const dots = new Set(prices.map((price) => Math.round(along(price) / DOT_STEP) * DOT_STEP));
  return (
    <View aria-hidden className="mx-1 h-4 justify-center">
      <View className="h-px bg-outline" />
      {middle !== null && (
        <View className="absolute -ml-px h-4 w-0.5 bg-ink" style={{ left: `${along(middle)}%` }} />
      )}
      {[...dots].map((percent) => (
        <View
          key={percent}
          className="absolute -ml-1 h-2 w-2 rounded-full bg-accent"
          style={{ left: `${percent}%` }}
        />
      ))}
    </View>
  );
}

function Figure({ label, value, tone = 'ink', className }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className={className}>
      <Text variant="small">{label}</Text>
      <Text tone={tone} className="font-bold">
        {value}
      </Text>
    </View>
  );
}

/** How many live quotes have room for the party, and what those cost. */
export function PriceGlance({ request, className }) {
  const spread = fittingPrices(request.quotes, request);
  const fitCount = spread.prices.length;
  const liveCount = liveQuotes(request.quotes).length;
  const price = (cents) => (cents === null ? '–' : formatPrice(cents));

  return (
    <View className={classes('flex-row items-start gap-3', className)}>
      <Figure
        label={plural(fitCount, { one: 'Fits', other: 'Fit' })}
        value={t`${fitCount} of ${liveCount}`}
        tone={fitCount ? 'ink' : 'danger'}
      />
      <View className="flex-1 border-l border-edge pl-3">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Figure label={t`Lowest`} value={price(spread.lowest)} tone="accent" />
          <Figure label={t`Middle`} value={price(spread.middle)} className="items-center" />
          <Figure label={t`Highest`} value={price(spread.highest)} className="items-end" />
        </View>
        <Plot {...spread} />
      </View>
    </View>
  );
}
