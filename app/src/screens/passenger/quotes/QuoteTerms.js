import { papersValid } from '@private-driver/core/comparison';
import {
  inclusionsOf,
  paperFaultsOf,
  papersValidLine,
  recommendedLine,
  shortfallsOf,
  TOLLS_EXTRA,
  vehicleName,
  vehicleRoom,
} from '@private-driver/core/words/terms';
import { View } from 'react-native';
import { Fact } from '../../../components/ui/Fact';
import { VehiclePicture } from '../../../components/files/Picture';
import { Text } from '../../../components/ui/Text';
import { useNarrow } from '../../../styles/useNarrow';

/** Everything that a quote promises apart from its price, held against this trip. */
export function QuoteTerms({ quote, trip }) {
  const { vehicle, driver, message } = quote;
  const shortfalls = shortfallsOf(quote, trip);
  const included = inclusionsOf(quote);
  const recommended = recommendedLine(driver);
  const narrow = useNarrow();

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <VehiclePicture path={vehicle.photoUrl} width={narrow ? 68 : 96} />
        <View className="flex-1 gap-0.5">
          <Text>{vehicleName(vehicle)}</Text>
          <Text variant="small">{vehicleRoom(vehicle)}</Text>
          <Text tone={shortfalls.length ? 'danger' : 'success'}>
            {shortfalls.join(' · ') || 'Fits your party'}
          </Text>
        </View>
      </View>
      <View className="gap-1.5">
        {papersValid(quote) && (
          <Fact icon="shield-checkmark" tone="success">
            {papersValidLine(trip)}
          </Fact>
        )}
        {paperFaultsOf(quote).map((fault) => (
          <Fact key={fault} icon="alert-circle" tone="danger">
            {fault}
          </Fact>
        ))}
        {included.length > 0 && (
          <View className="flex-row flex-wrap gap-x-4 gap-y-1.5">
            {included.map((item) => (
              <Fact key={item} icon="checkmark-circle" tone="success">
                {item}
              </Fact>
            ))}
          </View>
        )}
        {!quote.tollsIncluded && <Fact icon="remove-circle-outline">{TOLLS_EXTRA}</Fact>}
        {recommended && (
          <Fact icon="ribbon" tone="info">
            {recommended}
          </Fact>
        )}
      </View>
      {Boolean(message) && (
        <View className="border-l-2 border-edge pl-3">
          <Text tone="muted">{message}</Text>
        </View>
      )}
    </View>
  );
}
