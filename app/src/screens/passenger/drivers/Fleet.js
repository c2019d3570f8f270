import { plural, t } from '@lingui/core/macro';
import { vehicleName, vehicleRoom } from '@private-driver/core/words/terms';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { DocumentRow } from '../../../components/driver/DocumentRow';
import { Fact } from '../../../components/ui/Fact';
import { Gallery } from '../../../components/files/Gallery';
import { Icon } from '../../../components/ui/Icon';
import { LargePicture } from '../../../components/files/LargePicture';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';

const VEHICLES_AT_ONCE = 4;

function PhotoCount({ children }) {
  return (
    <View className="absolute bottom-2 right-2 flex-row items-center gap-1.5 rounded-pill bg-scrim px-3 py-1.5">
      <Icon name="images-outline" size={14} />
      <Text variant="small" tone="ink">
        {children}
      </Text>
    </View>
  );
}

function Vehicle({ vehicle, insurance, trip }) {
  const [viewing, setViewing] = useState(false);
  const { photos } = vehicle;
  const name = vehicleName(vehicle);
  const count = photos.length;
  const photoCount = plural(count, { one: '# photo', other: '# photos' });

  return (
    <View className="overflow-hidden rounded-card border border-hairline bg-sheet">
      {photos.length > 0 && (
        <LargePicture
          path={photos[0]}
          size="full"
          label={t`Open ${photoCount} of ${name}`}
          className="aspect-video w-full bg-control"
          overlay={<PhotoCount>{photoCount}</PhotoCount>}
          onPress={() => setViewing(true)}
        >
          <Icon name="car-sport-outline" size={48} tone="hint" />
        </LargePicture>
      )}
      <View className="-mb-px px-4 pt-3">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="strong" className="max-w-full">
            {name}
          </Text>
          {vehicle.id === trip.vehicleId && <Chip label={t`On your quote`} />}
        </View>
        <Text tone="muted">{vehicleRoom(vehicle)}</Text>
        {insurance ? (
          <DocumentRow document={insurance} travelDay={trip.travelDay} />
        ) : (
          <View className="py-3">
            <Fact icon="alert-circle" tone="danger">{t`No insurance on file`}</Fact>
          </View>
        )}
      </View>
      {viewing && <Gallery photos={photos} title={name} onClose={() => setViewing(false)} />}
    </View>
  );
}

export function Fleet({ driver: { vehicles, documents }, trip }) {
  const [count, setCount] = useState(VEHICLES_AT_ONCE);
  const isQuoted = ({ id }) => id === trip.vehicleId;
  const quotedFirst = [...vehicles].sort((a, b) => isQuoted(b) - isQuoted(a));
  return (
    <Section title={t`Fleet`}>
      {vehicles.length === 0 && <Text tone="muted">{t`No vehicles at the moment.`}</Text>}
      {quotedFirst.slice(0, count).map((vehicle) => (
        <Vehicle
          key={vehicle.id}
          vehicle={vehicle}
          trip={trip}
          insurance={documents.find(({ vehicleId }) => vehicleId === vehicle.id)}
        />
      ))}
      {vehicles.length > count && (
        <Button
          compact
          variant="quiet"
          label={t`More vehicles`}
          onPress={() => setCount(count + VEHICLES_AT_ONCE)}
        />
      )}
    </Section>
  );
}
