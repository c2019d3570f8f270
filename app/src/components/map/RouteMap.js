import { distanceKm } from '@private-driver/core/places/distance';
import { useState } from 'react';
import { View } from 'react-native';
import { lazyModuleHook } from '../../hooks/lazyModuleHook';
import { mapColors } from '../../styles/tokens';
import { loadGoogleMap } from './loadGoogleMap';
import { Text } from '../ui/Text';

const useOutline = lazyModuleHook(() => import('./OutlineMap'));
const useBestMap = loadGoogleMap ? lazyModuleHook(loadGoogleMap) : useOutline;

// Above a sheet, the way back and the distance lie over this much of the top.
const TOP_STRIP = 52;

function pinsOf(trip) {
  const pin = (end, tone) => ({
    tone,
    name: trip[`${end}Name`],
    lat: trip[`${end}Lat`],
    lng: trip[`${end}Lng`],
    province: trip[`${end}Province`],
  });
  const pins = [pin('from', 'accent'), pin('to', 'info')].filter(({ name }) => name);
  return pins.length === 2 && trip.fromPlaceId === trip.toPlaceId ? [pins[0]] : pins;
}

function straightLine([from, to]) {
  const km = distanceKm(from, to);
  return `${km < 1 ? 'Under 1' : Math.round(km)} km in a straight line`;
}

/** Fills its parent with a map once both its size and its code are there. */
function Canvas({ module, ...props }) {
  const [size, setSize] = useState(null);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden"
      style={{ backgroundColor: mapColors.sea }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {module && size && <module.TripMap width={size.width} height={size.height} {...props} />}
    </View>
  );
}

/** The ends of a request or offer on a card, over the distance between them. */
export function RouteMap({ trip, height }) {
  const pins = pinsOf(trip);
  return (
    <View className="overflow-hidden rounded-card border border-hairline bg-sheet">
      <View style={{ height }}>
        <Canvas module={useBestMap()} pins={pins} inset={{ top: 0, bottom: 0 }} />
      </View>
      {pins.length === 2 && (
        <Text variant="small" tone="ink" className="px-3 py-1.5 text-center">
          {straightLine(pins)}
        </Text>
      )}
    </View>
  );
}

/** The same map from edge to edge. `covered` is how much of its bottom lies under a sheet. */
export function MapAboveSheet({ trip, height, covered }) {
  const pins = pinsOf(trip);
  return (
    <View style={{ height }}>
      <Canvas module={useBestMap()} pins={pins} inset={{ top: TOP_STRIP, bottom: covered }} />
      {pins.length === 2 && (
        <View className="ml-16 mr-3 mt-3 self-end rounded-pill border border-hairline bg-sheet px-3 py-1">
          <Text variant="small" tone="ink" maxFontSizeMultiplier={1.5}>
            {straightLine(pins)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** All of Italy in gold, as the ground of a card whose text takes the left. */
export function ItalyBackdrop() {
  return <Canvas module={useOutline()} pins={[]} backdrop />;
}
