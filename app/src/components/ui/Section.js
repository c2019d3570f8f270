import { View } from 'react-native';
import { Text } from './Text';

/** An uppercase label over its content, with room for an action beside it. */
export function Section({ title, action, children }) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" role="heading" aria-level={2} className="min-w-0 shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
