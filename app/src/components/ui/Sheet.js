import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '../../utils/classes';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A sheet from the bottom, as tall as its content or, when `tall`, as the screen. */
export function Sheet({ title, onClose, tall = false, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} className="justify-end">
      <View
        className={classes(
          'mt-3 w-full max-w-column rounded-t-sheet border border-b-0 border-hairline bg-sheet',
          tall ? 'flex-1' : 'shrink',
        )}
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 pb-2 pl-5 pr-3 pt-4">
          <Text variant="heading" role="heading" aria-level={2} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t`Close`} tone="muted" onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}
