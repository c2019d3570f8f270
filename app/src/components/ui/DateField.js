import { View } from 'react-native';
import { classes } from '../../utils/classes';
import { PickerInput } from './PickerInput';
import { Text } from './Text';
import { FieldNote } from './TextField';

function PickerField({ error, hint, invalid = Boolean(error), ...props }) {
  return (
    <View className="gap-1.5">
      <Text tone="muted">{props.label}</Text>
      <PickerInput
        invalid={invalid}
        className={classes(
          'min-h-12 rounded-field border bg-card px-4 py-3',
          invalid ? 'border-danger' : 'border-outline',
        )}
        {...props}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

/** The platform's own date picker. `value`, `min` and `max` are days such as "2027-07-10". */
export const DateField = (props) => <PickerField mode="date" {...props} />;

/** The platform's own time picker. `value` is a clock time such as "10:00". */
export const TimeField = (props) => <PickerField mode="time" {...props} />;
