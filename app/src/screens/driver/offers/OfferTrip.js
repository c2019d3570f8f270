import { View } from 'react-native';
import { RouteMap } from '../../../components/RouteMap';
import { TripFacts, TripRoute } from '../../../components/TripSummary';

/** The trip that is to be quoted or driven. */
export function OfferTrip({ offer, withMap = true }) {
  return (
    <View className="gap-3">
      <TripRoute trip={offer} />
      <TripFacts trip={offer} />
      {withMap && <RouteMap trip={offer} height={170} />}
    </View>
  );
}
