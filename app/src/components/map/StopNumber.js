import { Text, View } from 'react-native';
import { colors, typeScale } from '../../styles/tokens';

export const STOP_SIZE = 20;

/** The badge of a stop. Like the map's shapes, it keeps its size whatever the device's text size. */
export function StopNumber({ number, tone }) {
  return (
    <View
      className="items-center justify-center rounded-pill border-2 border-page px-1"
      style={{ minWidth: STOP_SIZE, height: STOP_SIZE, backgroundColor: colors[tone] }}
    >
      <Text
        allowFontScaling={false}
        style={{ fontSize: typeScale.tag.size, fontWeight: '700', color: colors.onAccent }}
      >
        {number}
      </Text>
    </View>
  );
}
