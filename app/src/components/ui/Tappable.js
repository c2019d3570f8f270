import { Pressable } from 'react-native';
import { tick } from '../../services/haptics';
import { classes } from '../../utils/classes';

/** Whatever can be tapped: at least 44 high, dimmed while pressed, with a haptic tick. */
export function Tappable({ role = 'button', onPress, className, ...props }) {
  return (
    <Pressable
      role={role}
      className={classes('min-h-11 active:opacity-70', className)}
      onPress={() => {
        tick();
        onPress();
      }}
      {...props}
    />
  );
}
