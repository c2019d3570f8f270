import { t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { vehicleName, vehicleRoom } from '@private-driver/core/words/terms';
import { partySummary } from '@private-driver/core/words/trip';
import { vehicleFits, vehiclesNeeded } from '@private-driver/core/trip';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { VehiclePicture } from '../../../components/files/Picture';
import { FormControl } from '../../../components/ui/Form';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { FieldNote } from '../../../components/ui/TextField';
import { useFormValues } from '../../../hooks/useSchemaForm';

function FleetSheet({ offer, vehicles, value, onChange, onClose }) {
  return (
    <Sheet title={t`Choose a vehicle`} onClose={onClose}>
      <ScrollView contentContainerClassName="px-5 pb-5">
        <View role="radiogroup" aria-label={t`Vehicle`} className="gap-2">
          {vehicles.map((vehicle) => (
            <ChoiceRow
              key={vehicle.id}
              title={vehicleName(vehicle)}
              detail={[vehicleRoom(vehicle), !vehicleFits(vehicle, offer) && t`Too small`]
                .filter(Boolean)
                .join(' · ')}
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

function ChosenVehicle({ vehicle, error, ...choice }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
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
        {choice.vehicles.some(({ id }) => id !== choice.value) && (
          <Button
            compact
            variant="neutral"
            label={t`Change`}
            aria-label={t`Change vehicle`}
            onPress={() => setChoosing(true)}
          />
        )}
      </View>
      <FieldNote error={error} />
      {choosing && <FleetSheet {...choice} onClose={() => setChoosing(false)} />}
    </>
  );
}

function TooSmall({ offer, vehicle, vehicleCount, onChange }) {
  const party = partySummary(offer);
  const needed = vehiclesNeeded(vehicle, offer);
  return (
    <Callout
      tone="accent"
      title={vehicleCount > 1 ? t`These vehicles are too few` : t`This vehicle is too small`}
      message={t`The request is for ${party}. You can still quote, and the passenger sees that it does not fit.`}
    >
      {needed <= LIMITS.vehicleCount && (
        <Button
          compact
          variant="secondary"
          label={t`Offer ${needed} vehicles`}
          onPress={() => onChange(needed)}
        />
      )}
    </Callout>
  );
}

/** The chosen vehicle and how many of it, with a warning when the party does not fit. */
export function VehicleChoice({ form, offer, vehicles }) {
  const { vehicleId, vehicleCount } = useFormValues(form);
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const isTooSmall = vehicle && vehicleCount >= 1 && !vehicleFits(vehicle, offer, vehicleCount);

  return (
    <Section title={t`Vehicle`}>
      <FormControl form={form} name="vehicleId">
        {(field) => <ChosenVehicle {...{ offer, vehicles, vehicle }} {...field} />}
      </FormControl>
      <FormControl form={form} name="vehicleCount">
        {(field) => (
          <>
            {isTooSmall && (
              <TooSmall {...{ offer, vehicle, vehicleCount }} onChange={field.onChange} />
            )}
            <Stepper
              label={t`Vehicles`}
              hint={t`Of this kind, in one price`}
              min={1}
              max={LIMITS.vehicleCount}
              {...field}
            />
          </>
        )}
      </FormControl>
    </Section>
  );
}
