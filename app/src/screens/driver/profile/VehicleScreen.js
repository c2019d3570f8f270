import { vehicleBody } from '@private-driver/core/contracts';
import { VEHICLE_DOCUMENTS } from '@private-driver/core/papers';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { DiscardGuard } from '../../../components/ui/DiscardGuard';
import { FormControl, FormField, SubmitButton } from '../../../components/ui/Form';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { EmptyState, Unloaded } from '../../../components/ui/States';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useDeleteVehicleMutation, useSaveVehicleMutation } from './onboardingApi';
import { DocumentSlots } from './DocumentSlots';
import { VehiclePhotos } from './VehiclePhotos';
import { WithOwnDriver } from './WithOwnDriver';

const BLANK = { make: '', model: '', seats: 4, luggage: 3 };
const COUNTS = [
  { name: 'seats', label: 'Seats', hint: 'Without the driver', icon: 'people-outline' },
  { name: 'luggage', label: 'Luggage', hint: 'Suitcases that fit', icon: 'briefcase-outline' },
];

function useVehicleForm({ id, make, model, seats, luggage }, onSaved) {
  const [saveVehicle] = useSaveVehicleMutation();
  return useSchemaForm({
    schema: vehicleBody,
    defaultValues: { make, model, seats, luggage },
    onSubmit: async (body) => onSaved(await saveVehicle({ id, ...body }).unwrap()),
  });
}

function VehicleFields({ form }) {
  return (
    <>
      <FormField form={form} name="make" label="Make" autoCorrect={false} />
      <FormField form={form} name="model" label="Model" autoCorrect={false} />
      {COUNTS.map(({ name, ...look }) => {
        const { minValue, maxValue } = vehicleBody.shape[name];
        return (
          <FormControl key={name} form={form} name={name}>
            {(state) => <Stepper {...look} {...state} min={minValue} max={maxValue} />}
          </FormControl>
        );
      })}
    </>
  );
}

/** Documents and photos belong to a saved vehicle, so saving turns this screen into its editor. */
function NewVehicle() {
  const navigation = useNavigation();
  const form = useVehicleForm(BLANK, ({ id }) => navigation.setParams({ vehicleId: id }));
  return (
    <Screen title="New vehicle" footer={<SubmitButton form={form} label="Save and continue" />}>
      <VehicleFields form={form} />
      <Text tone="muted">Next come its documents and photos.</Text>
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}

function SavedVehicle({ vehicle, documents }) {
  const navigation = useNavigation();
  const form = useVehicleForm(vehicle, () => navigation.goBack());
  const [deleteVehicle] = useDeleteVehicleMutation();
  const [deleting, setDeleting] = useState(false);

  async function remove() {
    await deleteVehicle(vehicle.id).unwrap();
    navigation.goBack();
  }

  return (
    <Screen
      title={`${vehicle.make} ${vehicle.model}`}
      actions={
        <IconButton icon="trash-outline" label="Delete vehicle" onPress={() => setDeleting(true)} />
      }
      footer={<SubmitButton form={form} label="Save" />}
    >
      <Section title="Documents">
        <DocumentSlots documents={documents} types={VEHICLE_DOCUMENTS} vehicleId={vehicle.id} />
      </Section>
      <VehiclePhotos vehicle={vehicle} />
      <Section title="Details">
        <VehicleFields form={form} />
        <Text variant="small">After a change of make or model we check its documents again.</Text>
      </Section>
      <DiscardGuard when={form.unsaved && !deleting} />
      {deleting && (
        <ConfirmDialog
          danger
          title="Delete this vehicle?"
          message="Its documents and photos are deleted with it."
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function VehicleScreen({ route }) {
  const vehicleId = route.params?.vehicleId;
  if (!vehicleId) return <NewVehicle />;

  return (
    <WithOwnDriver title="Vehicle">
      {({ vehicles, documents }, query) => {
        const vehicle = vehicles.find(({ id }) => id === vehicleId);
        if (vehicle)
          return <SavedVehicle key={vehicleId} vehicle={vehicle} documents={documents} />;
        return (
          <Screen title="Vehicle">
            {query.isFetching || query.error ? (
              <Unloaded query={query} />
            ) : (
              <EmptyState icon="car-sport-outline" title="This vehicle is not in your fleet" />
            )}
          </Screen>
        );
      }}
    </WithOwnDriver>
  );
}
