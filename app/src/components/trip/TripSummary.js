import { t } from '@lingui/core/macro';
import { formatPhone } from '@private-driver/core/phone';
import { View } from 'react-native';
import { Fact } from '../ui/Fact';
import { TripFacts } from './TripFacts';
import { TripRoute } from './TripRoute';

/** When and who, and whatever else the passenger added. */
export function TripDetails({ trip }) {
  const { guestName, guestPhone, travelNumber, note } = trip;
  return (
    <TripFacts trip={trip} guest={[guestName, formatPhone(guestPhone)].filter(Boolean).join(' · ')}>
      {Boolean(travelNumber) && (
        <Fact icon="ticket-outline">{t`Flight or train ${travelNumber}`}</Fact>
      )}
      {Boolean(note) && <Fact icon="document-text-outline">{note}</Fact>}
    </TripFacts>
  );
}

/** The whole of a request or an offer. */
export function TripSummary({ trip }) {
  return (
    <View className="gap-3">
      <TripRoute trip={trip} />
      <TripDetails trip={trip} />
    </View>
  );
}
