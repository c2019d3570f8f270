import { t } from '@lingui/core/macro';
import { vehiclesLine } from '@private-driver/core/words/terms';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Avatar } from '../../../components/files/Picture';
import { Rating } from '../../../components/driver/Rating';
import { Plate } from '../../../components/booking/Plate';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';

/** The booked driver and vehicle. With `onPress` the row leads to the profile. */
export function BookedDriver({ quote, onPress }) {
  const { driver } = quote;
  const Row = onPress ? Tappable : View;
  return (
    <Row
      className="flex-row items-center gap-3"
      {...(onPress && { onPress, accessibilityHint: t`Opens the profile` })}
    >
      <Avatar path={driver.photoUrl} name={driver.displayName} size={52} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong" className="max-w-full">
          {driver.displayName}
        </Text>
        <Rating driver={driver} />
        <Text variant="small" className="max-w-full">
          {vehiclesLine(quote)}
        </Text>
        <Plate plate={quote.vehicle.plate} />
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone="hint" />}
    </Row>
  );
}
