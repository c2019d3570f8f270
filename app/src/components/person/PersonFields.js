import { View } from 'react-native';
import { FormControl, FormField } from '../ui/Form';
import { Pills } from '../ui/Pills';
import { Text } from '../ui/Text';
import { FieldNote, PHONE_INPUT } from '../ui/TextField';

const KINDS = [
  { value: 'private', label: 'Private' },
  { value: 'professional', label: 'Professional' },
];

/** The `displayName`, `phone` and `kind` of a form. */
export function PersonFields({ form }) {
  return (
    <>
      <FormField form={form} name="displayName" label="Name" autoComplete="name" />
      <FormField
        form={form}
        name="phone"
        label="Phone"
        hint="Add the country code if it is not Italian"
        {...PHONE_INPUT}
      />
      <View className="gap-0.5">
        <Text tone="muted">Type of account</Text>
        <FormControl form={form} name="kind">
          {({ value, onChange }) => (
            <Pills label="Type of account" options={KINDS} value={value} onChange={onChange} />
          )}
        </FormControl>
        <FieldNote hint="Professional is for hotels, agencies and companies" />
      </View>
    </>
  );
}
