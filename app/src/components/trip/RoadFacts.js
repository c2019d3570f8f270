import { t } from '@lingui/core/macro';
import { roadLine } from '@private-driver/core/words/trip';
import { Linking, View } from 'react-native';
import { Fact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { mapsLink } from './mapsLink';

export function RoadLine({ trip: { route } }) {
  return route ? (
    <Fact icon={route.ferry ? 'boat-outline' : 'car-outline'}>{roadLine(route)}</Fact>
  ) : null;
}

/** The road's length and time, and a link to it in a maps app. */
export function RoadFacts({ trip }) {
  const link = mapsLink(trip);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <RoadLine trip={trip} />
      <Tappable
        role="link"
        aria-label={t`Open in Maps`}
        className="-my-1.5 flex-row items-center gap-2"
        onPress={() => Linking.openURL(link)}
      >
        <Icon name="open-outline" size={16} tone="accent" />
        <Text tone="accent">{t`Open in Maps`}</Text>
      </Tappable>
    </View>
  );
}
