import { vehicleName, vehicleRoom } from '@private-driver/core/words/terms';
import { counted } from '@private-driver/core/trip';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { DocumentRow } from '../../../components/driver/DocumentRow';
import { Fact } from '../../../components/ui/Fact';
import { Gallery } from '../../../components/files/Gallery';
import { Icon } from '../../../components/ui/Icon';
import { Picture } from '../../../components/files/Picture';
import { Section } from '../../../components/ui/Section';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';

const VEHICLES_AT_ONCE = 4;

function Vehicle({ vehicle, insurance }) {
  const [viewing, setViewing] = useState(false);
  const { photos } = vehicle;
  const name = vehicleName(vehicle);
  const photoCount = counted(photos.length, 'photo');

  return (
    <View className="overflow-hidden rounded-card border border-hairline bg-sheet">
      {photos.length > 0 && (
        <Tappable aria-label={`Open ${photoCount} of ${name}`} onPress={() => setViewing(true)}>
          <Picture path={photos[0]} size="full" className="aspect-video w-full bg-control">
            <Icon name="car-sport-outline" size={48} tone="hint" />
          </Picture>
          <View className="absolute bottom-2 right-2 flex-row items-center gap-1.5 rounded-pill bg-scrim px-3 py-1.5">
            <Icon name="images-outline" size={14} />
            <Text variant="small" tone="ink">
              {photoCount}
            </Text>
          </View>
        </Tappable>
      )}
      <View className="-mb-px px-4 pt-3">
        <Text variant="strong">{name}</Text>
        <Text tone="muted">{vehicleRoom(vehicle)}</Text>
        {insurance ? (
          <DocumentRow document={insurance} />
        ) : (
          <View className="py-3">
            <Fact icon="alert-circle" tone="danger">
              No insurance on file
            </Fact>
          </View>
        )}
      </View>
      {viewing && <Gallery photos={photos} title={name} onClose={() => setViewing(false)} />}
    </View>
  );
}

export function Fleet({ driver: { vehicles, documents } }) {
  const [count, setCount] = useState(VEHICLES_AT_ONCE);
  return (
    <Section title="Fleet">
      {vehicles.length === 0 && <Text tone="muted">No vehicles at the moment.</Text>}
      {vehicles.slice(0, count).map((vehicle) => (
        <Vehicle
          key={vehicle.id}
          vehicle={vehicle}
          insurance={documents.find(({ vehicleId }) => vehicleId === vehicle.id)}
        />
      ))}
      {vehicles.length > count && (
        <Button
          compact
          variant="quiet"
          label="More vehicles"
          onPress={() => setCount(count + VEHICLES_AT_ONCE)}
        />
      )}
    </Section>
  );
}
