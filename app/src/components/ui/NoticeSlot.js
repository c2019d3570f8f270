import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSignal } from '../../utils/signal';

const banner = createSignal(null);

/** False for a screen that stands beside another, which shows the notice. */
export const HasNoticeSlot = createContext(true);

// On web, `box-none` works only from a style sheet.
const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } });

/** Draws its children in the slot of whichever screen is in front. */
export function IntoNoticeSlot({ children }) {
  useEffect(() => {
    banner.set(children);
    return () => banner.set(null);
  }, [children]);
  return null;
}

function InFront({ className, children }) {
  return (
    useIsFocused() && (
      <View className={className} style={styles.frame}>
        {children}
      </View>
    )
  );
}

/** Where a screen lets a notice lie over its content, clear of its title and its buttons. */
export function NoticeSlot({ className }) {
  const shown = useSyncExternalStore(banner.watch, banner.get);
  return useContext(HasNoticeSlot) && shown && <InFront className={className}>{shown}</InFront>;
}
