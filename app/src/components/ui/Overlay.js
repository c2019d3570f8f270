import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '../../utils/classes';
import { useBannerHeight } from './ConnectionFrame';
import { KeyboardSpace } from './KeyboardSpace';
import { useBrowserBack } from './useBrowserBack';
import { useTapGuard } from './useTapGuard';

/** The scrim behind dialogs, sheets and viewers. It is open for as long as it is rendered. */
export function Overlay({ label, onClose, className, children }) {
  const top = useSafeAreaInsets().top + useBannerHeight();
  const scrim = useTapGuard({ onPress: onClose });
  useBrowserBack(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardSpace>
        <View
          className={classes('flex-1 items-center bg-scrim', className)}
          style={{ paddingTop: top }}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            className="absolute inset-0"
            {...scrim}
          />
          {children}
        </View>
      </KeyboardSpace>
    </Modal>
  );
}
