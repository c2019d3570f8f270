import { View } from 'react-native';
import { RouteMap } from '../../../components/RouteMap';
import { TripFacts, TripRoute } from '../../../components/TripSummary';

/** The trip that is to be quoted or driven, under its map. */
export function OfferTrip({ offer }) {
  return (
    <View className="gap-3">
      <RouteMap trip={offer} height={150} />
      <TripRoute trip={offer} />
      <TripFacts trip={offer} />
    </View>
  );
}
