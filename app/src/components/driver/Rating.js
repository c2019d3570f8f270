import { counted } from '@private-driver/core/trip';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** "★ 4.9 (31)", or "New" for a driver without reviews who has not left. */
export function Rating({ driver: { ratingAvg, ratingCount, available = true } }) {
  if (ratingCount === 0) return available ? <Text tone="info">New</Text> : null;
  const average = ratingAvg.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${average} from ${counted(ratingCount, 'review')}`}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={14} tone="accent" />
      <Text>{average}</Text>
      <Text tone="muted">({ratingCount})</Text>
    </View>
  );
}
