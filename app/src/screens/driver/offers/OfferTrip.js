import { View } from 'react-native';
import { RouteMap } from '../../../components/map/RouteMap';
import { TripFacts, TripRoute } from '../../../components/trip/TripSummary';

export const OfferMap = ({ offer }) => <RouteMap trip={offer} height={150} />;

/** The trip that is to be quoted or driven. */
export function OfferTrip({ offer, withMap = true }) {
  return (
    <View className="gap-3">
      <TripRoute trip={offer} />
      <TripFacts trip={offer} />
      {withMap && <OfferMap offer={offer} />}
    </View>
  );
}
