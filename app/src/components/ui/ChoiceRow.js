import { View } from 'react-native';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MARKS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
};

/** A radio button or a checkbox with room for a second line, things before and after, and a note below. */
export function ChoiceRow({
  role = 'radio',
  title,
  detail,
  leading,
  trailing,
  note,
  chosen,
  ...props
}) {
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      className={classes(
        'min-h-14 justify-center gap-1 rounded-field border bg-card px-3.5 py-2.5',
        chosen ? 'border-accent' : 'border-edge',
      )}
      {...props}
    >
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text variant="strong" tone={props.disabled ? 'hint' : 'ink'}>
            {title}
          </Text>
          {Boolean(detail) && <Text variant="small">{detail}</Text>}
        </View>
        {trailing}
        <Icon name={MARKS[role][chosen ? 1 : 0]} size={22} tone={chosen ? 'accent' : 'outline'} />
      </View>
      {Boolean(note) && <Text variant="small">{note}</Text>}
    </Tappable>
  );
}
