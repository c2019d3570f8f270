import { t } from '@lingui/core/macro';
import { vehicleBody } from '@private-driver/core/contracts';
import { VEHICLE_DOCUMENTS } from '@private-driver/core/papers';
import { vehicleName } from '@private-driver/core/words/terms';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { DiscardGuard } from '../../../components/ui/DiscardGuard';
import { FormControl, FormField, SubmitButton } from '../../../components/ui/Form';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Stepper } from '../../../components/ui/Stepper';
import { Text } from '../../../components/ui/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { newClientKey } from '../../../services/keys';
import { editedFields } from '../../../utils/editedFields';
import { DocumentSlots } from './DocumentSlots';
import { useDeleteVehicleMutation, useSaveVehicleMutation } from './profileApi';
import { ratesLine } from './rates';
import { VehiclePhotos } from './VehiclePhotos';
import { WithOwnVehicle } from './WithOwnDriver';

const BLANK = { make: '', model: '', seats: 4, luggage: 3 };
const counts = () => [
  { name: 'seats', label: t`Seats`, hint: t`Without the driver`, icon: 'people-outline' },
  { name: 'luggage', label: t`Luggage`, hint: t`Suitcases that fit`, icon: 'briefcase-outline' },
];

const formValues = ({ make, model, plate, seats, luggage }) => ({
  make,
  model,
  plate: plate ?? '',
  seats,
  luggage,
});

function VehicleFields({ form }) {
  return (
    <>
      <FormField form={form} name="make" label={t`Make`} autoCorrect={false} />
      <FormField form={form} name="model" label={t`Model`} autoCorrect={false} />
      <FormField
        form={form}
        name="plate"
        label={t`Plate`}
        hint={t`Optional. A passenger sees it only once booked`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {counts().map(({ name, ...look }) => {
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
  const [saveVehicle] = useSaveVehicleMutation();
  const [clientKey] = useState(newClientKey);
  const form = useSchemaForm({
    schema: vehicleBody,
    defaultValues: formValues(BLANK),
    async onSubmit(body) {
      const { id } = await saveVehicle({ ...body, clientKey }).unwrap();
      navigation.setParams({ vehicleId: id });
    },
  });
  return (
    <Screen
      title={t`New vehicle`}
      footer={<SubmitButton form={form} label={t`Save and continue`} />}
    >
      <VehicleFields form={form} />
      <Text tone="muted">{t`Next come its documents, photos and rates.`}</Text>
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}

function SavedVehicle({ vehicle, documents }) {
  const { id } = vehicle;
  const navigation = useNavigation();
  const [saveVehicle] = useSaveVehicleMutation();
  const [deleteVehicle] = useDeleteVehicleMutation();
  const [deleting, setDeleting] = useState(false);
  const form = useSchemaForm({
    schema: vehicleBody,
    defaultValues: formValues(vehicle),
    async onSubmit(body) {
      await saveVehicle({ id, ...editedFields(form, body) }).unwrap();
      navigation.goBack();
    },
  });

  async function remove() {
    await deleteVehicle(id).unwrap();
    navigation.goBack();
  }

  return (
    <Screen
      title={vehicleName(vehicle)}
      actions={
        <IconButton
          icon="trash-outline"
          label={t`Delete vehicle`}
          onPress={() => setDeleting(true)}
        />
      }
      footer={<SubmitButton form={form} label={t`Save`} />}
    >
      <Section title={t`Documents`}>
        <DocumentSlots documents={documents} types={VEHICLE_DOCUMENTS} vehicleId={id} />
      </Section>
      <Section title={t`Prices`}>
        <MenuRow
          icon="calculator-outline"
          title={t`Rates`}
          detail={ratesLine(vehicle.rates) ?? t`Optional. For a suggested price on each request`}
          onPress={() => navigation.navigate('Rates', { vehicleId: id })}
        />
      </Section>
      <VehiclePhotos vehicle={vehicle} />
      <Section title={t`Details`}>
        <Text variant="small">{t`After a change of make, model or plate we check its documents again.`}</Text>
        <VehicleFields form={form} />
      </Section>
      <DiscardGuard when={form.unsaved && !deleting} />
      {deleting && (
        <ConfirmDialog
          danger
          title={t`Delete this vehicle?`}
          message={t`Its documents and photos are deleted with it.`}
          confirmLabel={t`Delete`}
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
    <WithOwnVehicle title={t`Vehicle`} vehicleId={vehicleId}>
      {(vehicle, { documents }) => (
        <SavedVehicle key={vehicleId} vehicle={vehicle} documents={documents} />
      )}
    </WithOwnVehicle>
  );
}
