import { View } from 'react-native';
import { classes } from '../../utils/classes';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Uppercase tabs with a gold underline. Each option is `{value, label}`. */
export function Tabs({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} className="flex-row">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={classes(
              'flex-1 items-center justify-center border-b-2 px-1',
              chosen ? 'border-accent' : 'border-hairline',
            )}
          >
            <Text variant="label" tone={chosen ? 'accent' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
