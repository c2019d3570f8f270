import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Avatar } from './Picture';
import { Tappable } from '../ui/Tappable';

/** A driver's large photo as a button, with a badge that shows what a tap does. */
export function AvatarButton({ driver, icon, label, onPress }) {
  return (
    <View>
      <Avatar size={96} name={driver.displayName} path={driver.photoUrl} />
      <Tappable
        aria-label={label}
        className="absolute inset-0 items-end justify-end"
        onPress={onPress}
      >
        <View className="rounded-full border-2 border-page bg-accent p-1.5">
          <Icon name={icon} size={16} tone="onAccent" />
        </View>
      </Tappable>
    </View>
  );
}
