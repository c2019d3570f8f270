import { Pressable } from 'react-native';
import { tick } from '../../services/haptics';
import { classes } from '../../utils/classes';
import { useTapGuard } from './useTapGuard';

/** Whatever can be tapped: at least 44 high, dimmed while pressed, with a haptic tick. */
export function Tappable({ role = 'button', onPress, className, ...props }) {
  const guarded = useTapGuard({
    meaning: [props['aria-label'], props['aria-checked'], props['aria-expanded']].join(),
    onPress() {
      tick();
      onPress();
    },
  });
  return (
    <Pressable
      role={role}
      className={classes('min-h-11 active:opacity-70', className)}
      {...props}
      {...guarded}
    />
  );
}
