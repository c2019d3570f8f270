import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors } from '../../styles/tokens';
import { TINTS } from '../../styles/tones';
import { classes } from '../../utils/classes';

/** Icons are decoration: the text or label beside one carries its meaning. */
export function Icon({ name, size = 20, tone = 'ink' }) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}

export function IconTile({ name, size = 36, tone = 'accent' }) {
  return (
    <View
      className={classes('items-center justify-center rounded-tile', TINTS[tone])}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
