import { isLiveQuote } from '@private-driver/core/lifecycle';
import { formatPrice } from '@private-driver/core/money';
import { unitPrice } from '@private-driver/core/words/terms';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Chip, StatusChip } from '../../../components/ui/Chip';
import { chatLabel } from '../../../components/person/ContactButtons';
import { Icon } from '../../../components/ui/Icon';
import { Avatar } from '../../../components/files/Picture';
import { Rating } from '../../../components/driver/Rating';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useNarrow } from '../../../styles/useNarrow';
import { AcceptButton } from './AcceptButton';
import { HeldTerms } from './HeldTerms';

// Whatever can change live stands on a line that never wraps, so that a card keeps its height.

function Marks({ quote, isNew, lowestPrice, bestRated }) {
  const showsNew = isNew && quote.status === 'sent';
  return (
    <View className="flex-row items-center gap-1.5">
      {showsNew ? <Chip tone="info" label="New" /> : <StatusChip status={quote.status} />}
      {lowestPrice && <Chip oneLine tone="success" label="Lowest price" />}
      {bestRated && <Chip oneLine tone="success" label="Best rated" />}
      {quote.previousPriceCents !== null && (
        <Text variant="tag" tone="muted" numberOfLines={1} className="ml-auto shrink-0">
          {`Was ${formatPrice(quote.previousPriceCents)}`}
        </Text>
      )}
    </View>
  );
}

function Portrait({ driver }) {
  return (
    <View>
      <Avatar path={driver.photoUrl} name={driver.displayName} />
      {driver.favourite && (
        <View
          accessible
          role="img"
          aria-label="Favourite"
          className="absolute -bottom-1 -right-1 rounded-full bg-card p-1"
        >
          <Icon name="heart" size={14} tone="accent" />
        </View>
      )}
    </View>
  );
}

/** The price stands beside the name or, where it would cut the name short, on a line of its own. */
function DriverAndPrice({ quote, trip }) {
  const { driver, status } = quote;
  const narrow = useNarrow();
  const stands = isLiveQuote(status) || status === 'booked';
  const price = (
    <View className={narrow ? 'flex-row items-baseline gap-2' : 'items-end'}>
      <Text
        variant="title"
        tone={stands ? 'accent' : 'hint'}
        numberOfLines={1}
        className="shrink-0"
      >
        {formatPrice(quote.priceCents)}
      </Text>
      <Text variant="small" numberOfLines={1} className="shrink">
        {unitPrice(quote, trip) ?? 'in total'}
      </Text>
    </View>
  );

  return (
    <>
      {narrow && price}
      <View className="flex-row items-center gap-3">
        <Portrait driver={driver} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" role="heading" aria-level={2} numberOfLines={narrow ? 2 : 1}>
            {driver.displayName}
          </Text>
          <Rating driver={driver} />
        </View>
        {!narrow && price}
      </View>
    </>
  );
}

function Action({ icon, label, tone = 'ink', dot = false, ...props }) {
  return (
    <Tappable className="min-w-12 grow items-center justify-center" {...props}>
      <View>
        <Icon name={icon} tone={props.disabled ? 'outline' : tone} />
        {dot && <View className="absolute -right-1 top-0 h-2.5 w-2.5 rounded-full bg-accent" />}
      </View>
      <Text variant="small">{label}</Text>
    </Tappable>
  );
}

/** Its props keep their identity from one refetch to the next, so only a changed card is redrawn. */
export const QuoteCard = memo(function QuoteCard(props) {
  const { quote, trip, round, isOpen, picked, onPick, onAccept, ...marks } = props;
  const { id, requestId, driverId, driver, unreadMessages } = quote;
  const navigation = useNavigation();
  const termsMatter = isOpen || quote.status === 'booked';

  return (
    <Card role="article" aria-label={`Quote from ${driver.displayName}`} chosen={picked}>
      <Marks quote={quote} {...marks} />
      <DriverAndPrice quote={quote} trip={trip} />
      {termsMatter && <HeldTerms quote={quote} trip={trip} round={round} />}
      <View className="flex-row flex-wrap items-center gap-2 border-t border-hairline pt-3">
        {isOpen && (
          <Action
            role="checkbox"
            icon={picked ? 'checkbox' : 'square-outline'}
            tone={picked ? 'accent' : 'ink'}
            label="Compare"
            aria-label={`Compare ${driver.displayName}`}
            aria-checked={picked}
            disabled={!isLiveQuote(quote.status)}
            onPress={() => onPick(id)}
          />
        )}
        <Action
          icon="person-circle-outline"
          label="Profile"
          aria-label={`View profile of ${driver.displayName}`}
          disabled={!driver.available}
          onPress={() => navigation.navigate('Driver', { driverId })}
        />
        <Action
          icon="chatbubble-outline"
          label="Chat"
          aria-label={`${chatLabel(unreadMessages)} with ${driver.displayName}`}
          dot={unreadMessages > 0}
          onPress={() => navigation.navigate('Chat', { requestId, driverId })}
        />
        {isOpen && (
          <AcceptButton quote={quote} onAccept={onAccept} className="grow-[4] basis-[5.25rem]" />
        )}
      </View>
    </Card>
  );
});
