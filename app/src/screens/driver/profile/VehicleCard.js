import { useNavigation } from '@react-navigation/native';
import { documentName } from '@private-driver/core/words/papers';
import { VEHICLE_DOCUMENTS } from '@private-driver/core/papers';
import { vehicleRoom } from '@private-driver/core/words/terms';
import { counted } from '@private-driver/core/trip';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Fact } from '../../../components/ui/Fact';
import { Icon } from '../../../components/ui/Icon';
import { VehiclePicture } from '../../../components/files/Picture';
import { Text } from '../../../components/ui/Text';

/** Opens a vehicle of the driver's own fleet, and names the documents that it lacks. */
export function VehicleCard({ vehicle, documents }) {
  const navigation = useNavigation();
  const { id, make, model, photos } = vehicle;
  const lacking = VEHICLE_DOCUMENTS.filter(
    (type) => !documents.some((document) => document.vehicleId === id && document.type === type),
  );

  return (
    <Card onPress={() => navigation.navigate('Vehicle', { vehicleId: id })}>
      <View className="flex-row items-center gap-3">
        <VehiclePicture path={photos[0]} />
        <View className="flex-1">
          <Text variant="strong">
            {make} {model}
          </Text>
          <Text variant="small">{vehicleRoom(vehicle)}</Text>
          <Text variant="small">
            {photos.length ? counted(photos.length, 'photo') : 'No photos yet'}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="hint" />
      </View>
      {lacking.length > 0 && (
        <Fact icon="alert-circle" tone="accent">
          To add: {lacking.map(documentName).join(', ')}
        </Fact>
      )}
    </Card>
  );
}
