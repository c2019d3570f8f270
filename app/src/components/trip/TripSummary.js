import { formatPhone } from '@private-driver/core/phone';
import { formatHours, formatItalianTime } from '@private-driver/core/words/time';
import { tripEnd } from '@private-driver/core/time';
import { partySummary } from '@private-driver/core/words/trip';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Fact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function Stop({ icon, tone, name, detail, joined = false }) {
  return (
    <View className="flex-row gap-2">
      <View className="w-4 items-center pt-1">
        <Icon name={icon} size={15} tone={tone} />
        {joined && <View className="mt-0.5 w-px grow bg-outline" />}
      </View>
      <View className={joined ? 'flex-1 pb-2' : 'flex-1'}>
        <Text variant="strong">{name}</Text>
        {Boolean(detail) && <Text variant="small">{detail}</Text>}
      </View>
    </View>
  );
}

/** Departure over arrival, or over the hours of a time-based trip. `brief` drops street lines. */
export function TripRoute({ trip, brief = false }) {
  const now = useNow();
  const ending =
    trip.type === 'time'
      ? {
          icon: 'time',
          name: `${formatHours(trip.durationHours)} with driver`,
          detail: trip.departAt && `Until ${formatItalianTime(tripEnd(trip), now)}`,
        }
      : { icon: 'location', name: trip.toName, detail: trip.toDetail };

  return (
    <View>
      <Stop
        joined
        icon="radio-button-on"
        tone="accent"
        name={trip.fromName}
        detail={!brief && trip.fromDetail}
      />
      <Stop {...ending} tone="info" detail={!brief && ending.detail} />
    </View>
  );
}

/** When and who, and unless `brief` whatever else the passenger added. */
export function TripFacts({ trip, brief = false }) {
  const now = useNow();
  const guest = [trip.guestName, !brief && formatPhone(trip.guestPhone)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-1.5">
      <Fact icon="calendar-outline">
        {formatItalianTime(trip.departAt, now)} <Text tone="muted">Italy time</Text>
      </Fact>
      <Fact icon="people-outline">{partySummary(trip)}</Fact>
      {Boolean(guest) && <Fact icon="person-outline">For {guest}</Fact>}
      {!brief && Boolean(trip.travelNumber) && (
        <Fact icon="ticket-outline">Flight or train {trip.travelNumber}</Fact>
      )}
      {!brief && Boolean(trip.note) && <Fact icon="document-text-outline">{trip.note}</Fact>}
    </View>
  );
}
