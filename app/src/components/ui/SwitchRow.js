import { View } from 'react-native';
import { classes } from '../../utils/classes';
import { IconTile } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A hairline row that is a switch as a whole, where the platform's own is too small a target. */
export function SwitchRow({ icon, title, detail, on, onChange }) {
  return (
    <Tappable
      role="switch"
      aria-label={title}
      aria-checked={on}
      className="flex-row items-center gap-3 border-b border-hairline py-3"
      onPress={() => onChange(!on)}
    >
      <IconTile name={icon} tone="accent" />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && <Text variant="small">{detail}</Text>}
      </View>
      <View
        className={classes(
          'h-7 w-12 justify-center rounded-full border px-[3px]',
          on ? 'items-end border-accent bg-accent' : 'items-start border-outline bg-control',
        )}
      >
        <View className={classes('h-5 w-5 rounded-full', on ? 'bg-page' : 'bg-muted')} />
      </View>
    </Tappable>
  );
}
