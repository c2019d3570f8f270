import { View } from 'react-native';
import { classes } from '../../utils/classes';
import { Gradient } from './Gradient';
import { Tappable } from './Tappable';

/** With `onPress` the whole card is a button. A chosen card has a gold edge and top strip. */
export function Card({ chosen = false, className, children, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return (
    <Box
      className={classes(
        'overflow-hidden rounded-card border bg-card p-4',
        chosen ? 'border-accent' : 'border-hairline',
        className,
      )}
      {...props}
    >
      <Gradient name="card" />
      {chosen && <View className="absolute inset-x-0 top-0 h-0.5 bg-accent" />}
      <View className="gap-3">{children}</View>
    </Box>
  );
}
