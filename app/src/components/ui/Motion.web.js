import { View } from 'react-native';
import { classes } from '../../utils/classes';

// CSS does both, which keeps reanimated, 130 KB gzip, out of the page.

export function PressSpring({ pressed, children }) {
  return (
    <View className={classes('web:transition-transform', pressed && 'web:scale-[0.96]')}>
      {children}
    </View>
  );
}

export function Pulse(props) {
  return <View className="web:motion-safe:animate-pulse" {...props} />;
}
