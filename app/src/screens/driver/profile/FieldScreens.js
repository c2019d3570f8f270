import { driverProfileBody } from '@private-driver/core/contracts';
import { LIMITS } from '@private-driver/core/limits';
import { useNavigation } from '@react-navigation/native';
import { DiscardGuard } from '../../../components/ui/DiscardGuard';
import { FormField, SubmitButton } from '../../../components/ui/Form';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { EMAIL_INPUT } from '../../../components/ui/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useEditDriverMutation } from './onboardingApi';
import { WithOwnDriver } from './WithOwnDriver';

function FieldForm({ driver, title, lead, name, ...field }) {
  const navigation = useNavigation();
  const [editDriver] = useEditDriverMutation();
  const form = useSchemaForm({
    schema: driverProfileBody,
    defaultValues: { [name]: driver[name] ?? '' },
    async onSubmit(body) {
      await editDriver(body).unwrap();
      navigation.goBack();
    },
  });

  return (
    <Screen title={title} footer={<SubmitButton form={form} label="Save" />}>
      <Text tone="muted">{lead}</Text>
      <FormField form={form} name={name} {...field} />
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}

/** Edits one field of the driver's profile. */
function FieldScreen(props) {
  return (
    <WithOwnDriver title={props.title}>
      {(driver) => <FieldForm driver={driver} {...props} />}
    </WithOwnDriver>
  );
}

export function PaypalScreen() {
  return (
    <FieldScreen
      name="paypalId"
      title="PayPal ID"
      lead="With it you can confirm with Pay Now, and the passenger pays in advance, straight into your PayPal account."
      label="PayPal e-mail or merchant ID"
      hint="Leave it empty to be paid only after the trip"
      {...EMAIL_INPUT}
    />
  );
}

export function NotesScreen() {
  return (
    <FieldScreen
      name="notes"
      title="Notes"
      lead="Passengers read this on your profile: languages, experience, tours, extras on board."
      label="About you and your services"
      multiline
      numberOfLines={8}
      limit={LIMITS.driverNotes}
    />
  );
}
