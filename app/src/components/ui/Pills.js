import { View } from 'react-native';
import { classes } from '../../utils/classes';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Solid gold when chosen. Alone it is a filter that switches on and off. */
export function Pill({ label, icon, chosen, spread = false, role = 'checkbox', ...props }) {
  const tone = chosen ? 'onAccent' : 'ink';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : chosen}
      className={classes('min-w-11 max-w-full justify-center', spread && 'grow')}
      {...props}
    >
      <View
        className={classes(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-pill border py-1',
          spread ? 'px-2' : 'px-3.5',
          chosen ? 'border-accent bg-accent' : 'border-edge bg-card',
        )}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** One choice among `options`, each `{value, label, icon?}`. `spread` shares out the row's width. */
export function Pills({ label, options, value, spread, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          spread={spread}
          label={option.label}
          icon={option.icon}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
