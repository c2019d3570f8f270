import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** One line of text behind a small icon. `tone` colours the icon, and the text when it is bad news. */
export function Fact({ icon, tone = 'muted', children }) {
  return (
    <View className="max-w-full flex-row gap-2">
      <View className="h-5 justify-center web:h-[1.25rem]">
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text tone={tone === 'danger' ? 'danger' : 'ink'} className="min-w-0 shrink">
        {children}
      </Text>
    </View>
  );
}
