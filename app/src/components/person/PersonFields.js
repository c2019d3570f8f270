import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { FormControl, FormField } from '../ui/Form';
import { Pills } from '../ui/Pills';
import { Text } from '../ui/Text';
import { FieldNote } from '../ui/TextField';
import { PhoneField } from './PhoneField';

const kinds = () => [
  { value: 'private', label: t`Private` },
  { value: 'professional', label: t`Professional` },
];

/** The `displayName`, `phone` and `kind` of a form. */
export function PersonFields({ form }) {
  return (
    <>
      <FormField form={form} name="displayName" label={t`Name`} autoComplete="name" />
      <FormField form={form} name="phone" label={t`Phone`} as={PhoneField} />
      <View className="gap-0.5">
        <Text tone="muted">{t`Type of account`}</Text>
        <FormControl form={form} name="kind">
          {({ value, onChange }) => (
            <Pills label={t`Type of account`} options={kinds()} value={value} onChange={onChange} />
          )}
        </FormControl>
        <FieldNote hint={t`Professional is for hotels, agencies and companies`} />
      </View>
    </>
  );
}
