import { View } from 'react-native';
import { RouteMap } from '../../../components/map/RouteMap';
import { TripSummary } from '../../../components/trip/TripSummary';
import { Body } from '../../../components/ui/Screen';
import { useWide } from '../../../styles/useWide';
import { OfferTags } from './OfferTags';

/**
 * An offer's `notes`, its whole trip, the `lead` thing to do about it, its map and the rest. In a
 * wide window the trip and the map stand beside the other two.
 */
export function OfferBody({ offer, notes, lead, children }) {
  const wide = useWide();
  const map = <RouteMap trip={offer} height={wide ? 260 : 150} />;
  const column = wide ? 'min-w-0 gap-5 min-[1200px]:flex-1' : 'gap-5';
  return (
    <Body>
      {notes}
      <View className={wide ? 'gap-5 min-[1200px]:flex-row min-[1200px]:gap-8' : 'gap-5'}>
        <View className={column}>
          <View className="gap-3">
            <TripSummary trip={offer} />
            <OfferTags offer={offer} />
          </View>
          {wide && map}
        </View>
        <View className={column}>
          {lead}
          {!wide && map}
          {children}
        </View>
      </View>
    </Body>
  );
}
