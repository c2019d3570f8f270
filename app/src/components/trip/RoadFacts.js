import { t } from '@lingui/core/macro';
import { shownName } from '@private-driver/core/places/names';
import { routePoints } from '@private-driver/core/trip';
import { tripRoadLine } from '@private-driver/core/words/trip';
import { Linking, View } from 'react-native';
import { useRoads } from '../map/useRoads';
import { Fact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { mapsLink } from './mapsLink';

export function RoadLine({ trip }) {
  const { route } = trip;
  return route ? (
    <Fact icon={route.ferry ? 'boat-outline' : 'car-outline'}>{tripRoadLine(trip)}</Fact>
  ) : null;
}

/** For each point that a car cannot reach, where drivers usually pick up and drop off. */
export function CarFreeNotes({ trip }) {
  const roads = useRoads();
  const points = routePoints(trip);
  return points.map(({ placeId, name }, index) => {
    const isRepeat = points.findIndex((point) => point.placeId === placeId) < index;
    const neighbour = points[index - 1] ?? points[index + 1];
    const access = !isRepeat && roads?.carAccess(placeId, neighbour?.placeId);
    if (!access) return null;
    const [place, drop] = [name, access.dropName].map(shownName);
    return (
      <Fact key={placeId} icon="walk-outline" tone="accent">
        {t`Cars cannot reach the door in ${place}. Drivers usually stop at ${drop}.`}
      </Fact>
    );
  });
}

export function OpenInMaps({ trip }) {
  return (
    <Tappable
      role="link"
      aria-label={t`Open in Maps`}
      className="-my-1.5 flex-row items-center gap-2 self-start"
      onPress={() => Linking.openURL(mapsLink(trip))}
    >
      <Icon name="open-outline" size={16} tone="accent" />
      <Text tone="accent">{t`Open in Maps`}</Text>
    </Tappable>
  );
}

/** The road's length and time, a link to it in a maps app, and where a car cannot go. */
export function RoadFacts({ trip }) {
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <RoadLine trip={trip} />
        <OpenInMaps trip={trip} />
      </View>
      <CarFreeNotes trip={trip} />
    </>
  );
}
