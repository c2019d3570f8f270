import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@private-driver/core/money';
import { counted } from '@private-driver/core/trip';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip, StatusChip } from '../../../components/ui/Chip';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { TripFacts, TripRoute } from '../../../components/trip/TripSummary';
import { useNextTrips } from '../quotes/useNextTrips';

function Quotes({ request: { status, quoteCount, priceCents } }) {
  const isOpen = status === 'open';
  return (
    <Text tone="muted" className="ml-auto">
      {isOpen && quoteCount === 0 ? 'No quotes yet' : counted(quoteCount, 'quote')}
      {priceCents !== null && (
        <>
          {isOpen ? ' from ' : ' · '}
          <Text variant="strong" tone="accent">
            {formatPrice(priceCents)}
          </Text>
        </>
      )}
    </Text>
  );
}

/** A request in a list. With `copyable` it also offers Repeat and Return trip. */
export function RequestCard({ request, copyable = false }) {
  const navigation = useNavigation();
  const nextTrips = useNextTrips(request);

  return (
    <Card>
      <Tappable
        className="-m-4 gap-3 p-4"
        onPress={() => navigation.navigate('Request', { requestId: request.id })}
      >
        <View className="flex-row flex-wrap items-center gap-2">
          <StatusChip status={request.status} />
          {request.unreadMessages > 0 && (
            <Chip tone="info" icon="chatbubble" label={`${request.unreadMessages} unread`} />
          )}
          <Quotes request={request} />
        </View>
        <TripRoute brief trip={request} />
        <TripFacts brief trip={request} />
      </Tappable>
      {copyable && (
        <View className="-mx-4 -mb-4 mt-1 flex-row flex-wrap border-t border-hairline">
          {nextTrips.map(({ title, ...action }) => (
            <Button
              key={title}
              compact
              variant="quiet"
              label={title}
              className="grow"
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
