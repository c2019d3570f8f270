import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/ui/Button';
import { useBannerHeight } from '../components/ui/ConnectionFrame';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import { useNotice } from './useNotice';
import { classes } from '../utils/classes';

// On web, `box-none` works only from a style sheet.
const styles = StyleSheet.create({ frame: { pointerEvents: 'box-none' } });

function Banner({ notice, open, dismiss }) {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + useBannerHeight();
  const hasBackButton = useSyncExternalStore(
    (changed) => navigation.addListener('state', changed),
    () => navigation.getRootState().index > 0,
  );

  return (
    <View
      className={classes(
        'absolute w-full max-w-column self-center pt-1',
        hasBackButton ? 'pl-12' : 'pl-2',
        notice.inView ? 'pr-14' : 'pr-2',
      )}
      style={[styles.frame, { top }]}
    >
      <View
        role="alert"
        className="flex-row items-center rounded-field border border-accent bg-control"
      >
        <Tappable className="flex-1 flex-row items-center gap-2.5 px-3 py-2" onPress={open}>
          <Icon name={notice.icon} tone="accent" />
          <View className="flex-1">
            <Text numberOfLines={1}>{notice.title}</Text>
            <Text variant="small" numberOfLines={1}>
              {notice.body}
            </Text>
          </View>
        </Tappable>
        {!notice.inView && (
          <IconButton icon="close" label="Dismiss" tone="muted" onPress={dismiss} />
        )}
      </View>
    </View>
  );
}

/** The latest notice, over the title of the top bar and clear of its way back. */
export function NoticeBanner() {
  const latest = useNotice();
  return latest.notice && <Banner {...latest} />;
}
