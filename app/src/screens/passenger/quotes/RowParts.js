import { t } from '@lingui/core/macro';
import { papersValid } from '@private-driver/core/comparison';
import { isLiveQuote } from '@private-driver/core/lifecycle';
import { formatPrice } from '@private-driver/core/money';
import { View } from 'react-native';
import { Avatar } from '../../../components/files/Picture';
import { Chip, StatusChip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';

/** A price of more letters than this is set smaller, so that it keeps to its column. */
const LONG_PRICE = 8;

/** Tags sit on the row's top edge, so that one which comes or goes moves nothing. */
export function Tags({ quote, isNew, lowestPrice, bestRated }) {
  const praise = papersValid(quote) ? 'success' : 'muted';
  const sent = quote.status === 'sent';
  const tags = {
    status: !sent && <StatusChip status={quote.status} />,
    arrived: sent && isNew && <Chip oneLine tone="info" label={t`New`} />,
    price: lowestPrice && <Chip oneLine tone={praise} label={t`Lowest price`} />,
    rating: bestRated && <Chip oneLine tone={praise} label={t`Best rated`} />,
  };
  return (
    <View className="pointer-events-none absolute -top-2 left-14 right-2 flex-row justify-end gap-1">
      {Object.entries(tags)
        .filter(([, tag]) => tag)
        .map(([key, tag]) => (
          <View key={key} className="shrink rounded-tag bg-page">
            {tag}
          </View>
        ))}
    </View>
  );
}

export function Portrait({ driver, onPress }) {
  const { displayName } = driver;
  return (
    <View>
      <Tappable
        aria-label={t`View profile of ${displayName}`}
        disabled={!driver.available}
        onPress={onPress}
      >
        <Avatar path={driver.photoUrl} name={displayName} size={44} />
      </Tappable>
      {driver.favourite && (
        <View
          accessible
          role="img"
          aria-label={t`Favourite`}
          className="pointer-events-none absolute -bottom-1 -right-1 rounded-full bg-card p-0.5"
        >
          <Icon name="heart" size={14} tone="accent" />
        </View>
      )}
    </View>
  );
}

export function CompareTick({ quote, ticked, onTick }) {
  const { displayName } = quote.driver;
  const live = isLiveQuote(quote.status);
  return (
    <Tappable
      role="checkbox"
      className="w-11 items-center justify-center"
      aria-label={t`Compare ${displayName}`}
      aria-checked={ticked}
      disabled={!live}
      onPress={() => onTick(quote.id, !ticked)}
    >
      <Icon
        name={ticked ? 'checkbox' : 'square-outline'}
        size={22}
        tone={ticked ? 'accent' : live ? 'muted' : 'control'}
      />
    </Tappable>
  );
}

/** The price, over what it was before the driver changed it, or else over `note`. */
export function Price({ quote: { status, priceCents, previousPriceCents }, note }) {
  const price = formatPrice(priceCents);
  const before = previousPriceCents !== null && formatPrice(previousPriceCents);
  const below = before ? t`Was ${before}` : note;
  return (
    <View className="items-end">
      <Text
        variant={price.length > LONG_PRICE ? 'body' : 'heading'}
        tone={isLiveQuote(status) || status === 'booked' ? 'accent' : 'hint'}
      >
        {price}
      </Text>
      {Boolean(below) && (
        <Text variant="small" className="text-right">
          {below}
        </Text>
      )}
    </View>
  );
}
