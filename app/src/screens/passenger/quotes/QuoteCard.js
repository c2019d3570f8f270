import { isLiveQuote } from '@private-driver/core/lifecycle';
import { formatPrice } from '@private-driver/core/money';
import { unitPrice } from '@private-driver/core/terms';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip, StatusChip } from '../../../components/Chip';
import { chatLabel } from '../../../components/ContactButtons';
import { Icon } from '../../../components/Icon';
import { Avatar } from '../../../components/Picture';
import { Rating } from '../../../components/Rating';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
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

function DriverAndPrice({ quote, trip }) {
  const { driver, status } = quote;
  const stands = isLiveQuote(status) || status === 'booked';
  return (
    <View className="flex-row items-center gap-3">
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
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" role="heading" aria-level={2} numberOfLines={1} className="flex-1">
            {driver.displayName}
          </Text>
          <Text variant="title" tone={stands ? 'accent' : 'hint'} numberOfLines={1}>
            {formatPrice(quote.priceCents)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Rating driver={driver} />
          <Text variant="small" numberOfLines={1} className="flex-1 text-right">
            {unitPrice(quote, trip) ?? 'in total'}
          </Text>
        </View>
      </View>
    </View>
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

  return (
    <Card role="article" aria-label={`Quote from ${driver.displayName}`} chosen={picked}>
      <Marks quote={quote} {...marks} />
      <DriverAndPrice quote={quote} trip={trip} />
      <HeldTerms quote={quote} trip={trip} round={round} />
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
