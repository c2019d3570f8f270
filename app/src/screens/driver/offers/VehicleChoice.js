import { vehicleName, vehicleRoom } from '@private-driver/core/words/terms';
import { partySummary } from '@private-driver/core/words/trip';
import { vehicleFits } from '@private-driver/core/trip';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { VehiclePicture } from '../../../components/files/Picture';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { FieldNote } from '../../../components/ui/TextField';

function FleetSheet({ offer, vehicles, value, onChange, onClose }) {
  return (
    <Sheet title="Choose a vehicle" onClose={onClose}>
      <ScrollView contentContainerClassName="px-5 pb-5">
        <View role="radiogroup" aria-label="Vehicle" className="gap-2">
          {vehicles.map((vehicle) => (
            <ChoiceRow
              key={vehicle.id}
              title={vehicleName(vehicle)}
              detail={vehicleRoom(vehicle) + (vehicleFits(vehicle, offer) ? '' : ' · Too small')}
              leading={<VehiclePicture path={vehicle.photos[0]} width={60} />}
              chosen={vehicle.id === value}
              onPress={() => {
                onChange(vehicle.id);
                onClose();
              }}
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
}

/** The chosen vehicle, with a warning when the party does not fit in it. */
export function VehicleChoice({ error, ...choice }) {
  const { offer, vehicles, value } = choice;
  const [choosing, setChoosing] = useState(false);
  const vehicle = vehicles.find(({ id }) => id === value);

  return (
    <Section title="Vehicle">
      <View className="flex-row flex-wrap items-center gap-3">
        {vehicle && (
          <>
            <VehiclePicture path={vehicle.photos[0]} width={72} />
            <View className="grow basis-24">
              <Text variant="strong">{vehicleName(vehicle)}</Text>
              <Text variant="small">{vehicleRoom(vehicle)}</Text>
            </View>
          </>
        )}
        {vehicles.some(({ id }) => id !== value) && (
          <Button
            compact
            variant="neutral"
            label="Change"
            aria-label="Change vehicle"
            onPress={() => setChoosing(true)}
          />
        )}
      </View>
      <FieldNote error={error} />
      {vehicle && !vehicleFits(vehicle, offer) && (
        <Callout
          tone="accent"
          title="This vehicle is too small"
          message={`The request is for ${partySummary(offer)}. You can still quote, and the passenger sees that it does not fit.`}
        />
      )}
      {choosing && <FleetSheet {...choice} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
