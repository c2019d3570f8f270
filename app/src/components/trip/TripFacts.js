import { t } from '@lingui/core/macro';
import { formatItalianTime } from '@private-driver/core/words/time';
import { partySummary } from '@private-driver/core/words/trip';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';

function When({ icon, children }) {
  return (
    <Fact icon={icon}>
      {children} <Text tone="muted">{t`Italy time`}</Text>
    </Fact>
  );
}

/** When and who, as a card in a list says it. Children are further facts. */
export function TripFacts({ trip, guest = trip.guestName, children }) {
  const now = useNow();
  const back = trip.returnAt && formatItalianTime(trip.returnAt, now);
  return (
    <View className="gap-1.5">
      <When icon="calendar-outline">{formatItalianTime(trip.departAt, now)}</When>
      {Boolean(back) && <When icon="return-down-back-outline">{t`Return ${back}`}</When>}
      <Fact icon="people-outline">{partySummary(trip)}</Fact>
      {Boolean(guest) && <Fact icon="person-outline">{t`For ${guest}`}</Fact>}
      {children}
    </View>
  );
}
