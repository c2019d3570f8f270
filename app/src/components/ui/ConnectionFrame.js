import { t } from '@lingui/core/macro';
import { createContext, useContext, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../../hooks/useConnection';
import { colors } from '../../styles/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const BannerHeight = createContext(0);

/** How far the banner has pushed the screens down. */
export const useBannerHeight = () => useContext(BannerHeight);

/** Puts a banner above the whole app while it is offline or a call is slow. */
export function ConnectionFrame({ children }) {
  const { online, slow, retry } = useConnection();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const shown = !online || slow;
  const insetsBelow = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);

  return (
    <>
      {shown && (
        <View
          role="status"
          aria-live="polite"
          className="bg-control"
          style={{ paddingTop: insets.top }}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <View className="min-h-9 flex-row items-center justify-center gap-2 px-4">
            {online ? (
              <ActivityIndicator aria-label={t`Waiting`} color={colors.accent} />
            ) : (
              <Icon name="cloud-offline-outline" size={16} tone="accent" />
            )}
            <Text className="shrink">
              {online ? t`The server is slow to answer` : t`Offline. Showing saved data`}
            </Text>
            {online && <Button compact variant="quiet" label={t`Retry`} onPress={retry} />}
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>
        <BannerHeight value={shown ? height : 0}>{children}</BannerHeight>
      </SafeAreaInsetsContext>
    </>
  );
}
