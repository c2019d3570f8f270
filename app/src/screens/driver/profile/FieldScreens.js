import { t } from '@lingui/core/macro';
import { driverProfileBody } from '@private-driver/core/contracts';
import { LIMITS } from '@private-driver/core/limits';
import { languageName, NAMED_LANGUAGES } from '@private-driver/core/words/languages';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DiscardGuard } from '../../../components/ui/DiscardGuard';
import { FormControl, FormField, SubmitButton } from '../../../components/ui/Form';
import { Pill } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { EMAIL_INPUT, FieldNote } from '../../../components/ui/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { editedFields } from '../../../utils/editedFields';
import { useEditDriverMutation } from './profileApi';
import { WithOwnDriver } from './WithOwnDriver';

function FieldForm({
  driver,
  title,
  lead,
  name,
  blank = '',
  control: Control = FormField,
  ...field
}) {
  const navigation = useNavigation();
  const [editDriver] = useEditDriverMutation();
  const form = useSchemaForm({
    schema: driverProfileBody,
    defaultValues: { [name]: driver[name] ?? blank },
    async onSubmit(body) {
      await editDriver(editedFields(form, body)).unwrap();
      navigation.goBack();
    },
  });

  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t`Save`} />}>
      <Text tone="muted">{lead}</Text>
      <Control form={form} name={name} {...field} />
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
      title={t`PayPal ID`}
      lead={t`With it you can confirm with Pay Now, and the passenger pays in advance, straight into your PayPal account.`}
      label={t`PayPal e-mail or merchant ID`}
      hint={t`Leave it empty to be paid only after the trip`}
      {...EMAIL_INPUT}
    />
  );
}

export function NotesScreen() {
  return (
    <FieldScreen
      name="notes"
      title={t`Notes`}
      lead={t`Passengers read this on your profile: experience, tours, extras on board.`}
      label={t`About you and your services`}
      multiline
      numberOfLines={8}
      limit={LIMITS.driverNotes}
    />
  );
}

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

function LanguagePills(binding) {
  return (
    <FormControl {...binding}>
      {({ value, onChange, error }) => (
        <View className="flex-row flex-wrap gap-x-2">
          {[...new Set([...NAMED_LANGUAGES, ...value])].map((code) => (
            <Pill
              key={code}
              label={capitalised(languageName(code))}
              chosen={value.includes(code)}
              onPress={() =>
                onChange(
                  value.includes(code) ? value.filter((other) => other !== code) : [...value, code],
                )
              }
            />
          ))}
          <FieldNote error={error} />
        </View>
      )}
    </FormControl>
  );
}

export function LanguagesScreen() {
  return (
    <FieldScreen
      name="languages"
      blank={[]}
      control={LanguagePills}
      title={t`Languages`}
      lead={t`Choose those that you can talk to passengers in. They show on your quotes and your profile.`}
    />
  );
}
