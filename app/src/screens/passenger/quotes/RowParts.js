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
import { classes } from '../../../utils/classes';

/** A price of more letters than this is set smaller, so that it keeps to its column. */
const LONG_PRICE = 8;

/** Tags sit on the row's top edge, so that one which comes or goes moves nothing. */
export function Tags({ quote, oneLine, onHold, isNew, lowestPrice, bestRated }) {
  const praise = papersValid(quote) ? 'success' : 'muted';
  const sent = quote.status === 'sent';
  const tags = {
    status: !sent && <StatusChip status={onHold ? 'on_hold' : quote.status} />,
    arrived: sent && isNew && <Chip oneLine tone="info" label={t`New`} />,
    price: lowestPrice && <Chip oneLine tone={praise} label={t`Lowest price`} />,
    rating: bestRated && <Chip oneLine tone={praise} label={t`Best rated`} />,
  };
  return (
    <View
      className={classes(
        'pointer-events-none absolute -top-2.5 left-14 flex-row justify-end gap-1',
        oneLine ? 'right-32' : 'right-2',
      )}
    >
      {Object.entries(tags)
        .filter(([, tag]) => tag)
        .map(([key, tag]) => (
          <View key={key} className="shrink overflow-hidden rounded-tag bg-page">
            <View className="-my-0.5">{tag}</View>
          </View>
        ))}
    </View>
  );
}

export function Portrait({ driver, onPress }) {
  const { displayName } = driver;
  return (
    <View className="self-start">
      <Avatar path={driver.photoUrl} name={displayName} size={44} />
      <Tappable
        aria-label={t`View profile of ${displayName}`}
        className="absolute inset-0 rounded-full active:bg-scrim"
        disabled={!driver.available}
        onPress={onPress}
      />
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
