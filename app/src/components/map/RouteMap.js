import { t } from '@lingui/core/macro';
import { routePoints } from '@private-driver/core/trip';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { lazyModuleHook } from '../../hooks/lazyModuleHook';
import { mapColors } from '../../styles/tokens';
import { classes } from '../../utils/classes';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { loadGoogleMap } from './loadGoogleMap';
import { pinsOf } from './pins';
import { useRoads } from './useRoads';

const useOutline = lazyModuleHook(() => import('./OutlineMap'));
const useBestMap = loadGoogleMap ? lazyModuleHook(loadGoogleMap) : useOutline;

// Above a sheet, the way back lies over this much of the top.
const TOP_STRIP = 52;

/** The stretches of a trip's road: none until the roads have loaded, or while it has one place. */
function useLine(trip) {
  const roads = useRoads();
  const placeIds = routePoints(trip)
    .flatMap(({ placeId }) => placeId ?? [])
    .join();
  return useMemo(() => roads?.routeLine(placeIds.split(',')) ?? [], [roads, placeIds]);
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

function LoadFailure({ covered }) {
  const map = useBestMap.useFailure();
  const roads = useRoads.useFailure();
  if (!map.failed && !roads.failed) return null;

  function retry() {
    map.retry();
    roads.retry();
  }

  return (
    <View
      role="alert"
      className="absolute inset-x-0 mx-2 flex-row items-center justify-between gap-2 rounded-field bg-sheet py-1 pl-3"
      style={{ bottom: covered + 8 }}
    >
      <Text className="flex-1" maxFontSizeMultiplier={1.5}>
        {map.failed ? t`The map did not load` : t`The road did not load`}
      </Text>
      <Button compact variant="quiet" label={t`Try again`} onPress={retry} />
    </View>
  );
}

function TripView({ trip, height, inset, className, children }) {
  return (
    <View className={classes(!height && 'flex-1', className)} style={{ height }}>
      <Canvas module={useBestMap()} pins={pinsOf(trip)} line={useLine(trip)} inset={inset} />
      <LoadFailure covered={inset.bottom} />
      {children}
    </View>
  );
}

/** The road and the points of a request or offer, on a card. With no `height` it fills its parent. */
export const RouteMap = ({ trip, height }) => (
  <TripView
    trip={trip}
    height={height}
    inset={{ top: 0, bottom: 0 }}
    className="overflow-hidden rounded-card border border-hairline"
  />
);

/** The same map from edge to edge. `covered` is how much of its bottom lies under a sheet. */
export const MapAboveSheet = ({ covered = 0, ...props }) => (
  <TripView inset={{ top: TOP_STRIP, bottom: covered }} {...props} />
);

/** All of Italy in gold, as the ground of a card whose text takes the left. */
export function ItalyBackdrop() {
  return <Canvas module={useOutline()} pins={[]} line={[]} backdrop />;
}
