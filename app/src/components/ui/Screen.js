import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '../../utils/classes';
import { useBannerHeight } from './ConnectionFrame';
import { KeyboardSpace } from './KeyboardSpace';
import { NoticeSlot } from './NoticeSlot';
import { TopBar } from './TopBar';

/**
 * The frame of every screen: safe areas, the centred column, a top bar when there is a `title`,
 * and a `footer` that stays above the keyboard. A screen that brings its own list or `Body` turns
 * `scroll` off. A `pane` fills its side of a wide window.
 */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  scroll = true,
  wide,
  pane = false,
  className,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bannerHeight = useBannerHeight();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardSpace top={bannerHeight}>
      <View
        className={classes(
          'w-full flex-1 self-center',
          !pane && (wide ? 'max-w-5xl' : 'max-w-column'),
          className,
        )}
        style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
      >
        {title !== undefined && (
          <TopBar
            title={title}
            subtitle={subtitle}
            actions={actions}
            isTab={isTab && !pane}
            hasBack={!isTab && !pane}
          />
        )}
        <View className="flex-1">
          {scroll ? <Body>{children}</Body> : children}
          <NoticeSlot
            className={classes(
              'absolute inset-x-0 z-10 p-2',
              isTab ? 'bottom-0' : title === undefined ? 'top-14' : 'top-0',
            )}
          />
        </View>
        {footer && <Footer>{footer}</Footer>}
      </View>
    </KeyboardSpace>
  );
}

export function Body({ children }) {
  return (
    <ScrollView
      // A page with nothing to tap must still scroll from a keyboard.
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="grow gap-5 p-5"
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

export function Footer({ children }) {
  return <View className="gap-2 border-t border-hairline px-5 py-3">{children}</View>;
}
