import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';

/** Covers the whole window, for a picture or a document. */
export function Viewer({ title, actions, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="absolute inset-0 bg-page" />
      <View className="w-full flex-1" style={{ paddingBottom: bottom }}>
        <View className="min-h-14 flex-row items-center gap-1 pl-5 pr-2">
          <Text
            variant="heading"
            role="heading"
            aria-level={2}
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          {actions}
          <IconButton icon="close" label={t`Close`} onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}
