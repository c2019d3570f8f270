import { t } from '@lingui/core/macro';
import { vehicleName } from '@private-driver/core/words/terms';
import { useNavigation } from '@react-navigation/native';
import { DiscardGuard } from '../../../components/ui/DiscardGuard';
import { FormField, SubmitButton } from '../../../components/ui/Form';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { editedFields } from '../../../utils/editedFields';
import { BaseRow } from './BaseRow';
import { useSaveVehicleMutation } from './profileApi';
import { ratesForm, typedRates } from './rates';
import { WithOwnVehicle } from './WithOwnDriver';

const rateFields = () => [
  { name: 'minimumCents', label: t`Minimum price`, hint: t`No suggestion goes below it` },
  { name: 'perKmCents', label: t`Per km`, hint: t`For the trip, and the empty run out and home` },
  { name: 'perHourCents', label: t`Per hour`, hint: t`For time-based services and waits` },
];

function RatesForm({ driver, vehicle }) {
  const navigation = useNavigation();
  const [saveVehicle] = useSaveVehicleMutation();
  const form = useSchemaForm({
    schema: ratesForm,
    defaultValues: typedRates(vehicle.rates),
    async onSubmit(rates) {
      await saveVehicle({ id: vehicle.id, rates: editedFields(form, rates) }).unwrap();
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t`Rates`}
      subtitle={vehicleName(vehicle)}
      footer={<SubmitButton form={form} label={t`Save`} />}
    >
      <Text tone="muted">
        {t`VAT included. Each request opens with a price worked out from these, for you to change or send. Only you see them.`}
      </Text>
      {rateFields().map((field) => (
        <FormField key={field.name} form={form} inputMode="decimal" icon="logo-euro" {...field} />
      ))}
      <BaseRow driver={driver} />
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}

export function RatesScreen({ route }) {
  return (
    <WithOwnVehicle title={t`Rates`} vehicleId={route.params.vehicleId}>
      {(vehicle, driver) => <RatesForm key={vehicle.id} driver={driver} vehicle={vehicle} />}
    </WithOwnVehicle>
  );
}
