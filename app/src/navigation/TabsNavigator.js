import { t } from '@lingui/core/macro';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { useActivityQuery } from '../store/accountApi';
import { colors, columnWidth } from '../styles/tokens';
import { screenNamed } from './screenNamed';
import { useTitleCount } from './useTitleCount';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

const tabLabels = () => ({
  Home: t({ message: 'Home', context: 'tab' }),
  Requests: t({ message: 'Requests', context: 'tab' }),
  Favourites: t({ message: 'Favourites', context: 'tab' }),
  Offers: t({ message: 'Offers', context: 'tab' }),
  Fleet: t({ message: 'Fleet', context: 'tab' }),
  Profile: t({ message: 'Profile', context: 'tab' }),
  Review: t({ message: 'Review', context: 'tab' }),
  Accounts: t({ message: 'Accounts', context: 'tab' }),
  Account: t({ message: 'Account', context: 'tab' }),
});

/** In a browser the other tabs stay in the page, where the keyboard must not reach them. */
function TabPage({ children }) {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

/** The count follows the name, as it does for a screen reader; the bar's own badge would lead. */
function TabLabel({ name, count, color }) {
  return (
    <>
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        className="text-[11px] font-semibold leading-[15px]"
        style={{ color }}
      >
        {name}
      </Text>
      {count > 0 && (
        <View className="absolute left-1/2 top-0.5 ml-1 h-5 min-w-5 items-center justify-center rounded-full border-2 border-sheet bg-accent px-1">
          <Text
            allowFontScaling={false}
            className="text-[11px] font-bold leading-[15px] text-on-accent"
          >
            {count}
          </Text>
        </View>
      )}
    </>
  );
}

export function TabsNavigator({ tabs }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { data: activity } = useActivityQuery(undefined, { skip: !tabs.some((tab) => tab.badge) });

  useTitleCount(activity ? tabs.reduce((sum, { badge }) => sum + (badge?.(activity) ?? 0), 0) : 0);

  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          paddingHorizontal: Math.max(0, (width - columnWidth) / 2),
          height: BAR_HEIGHT + insets.bottom,
        },
      }}
    >
      {tabs.map(({ name, screen, icon, badge }) => {
        const label = tabLabels()[name];
        const count = activity && badge?.(activity);
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={screenNamed(screen)}
            options={{
              tabBarAccessibilityLabel: count ? t`${label}, ${count} new` : label,
              tabBarLabel: ({ color }) => <TabLabel name={label} count={count} color={color} />,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={23}
                  tone={focused ? 'accent' : 'muted'}
                />
              ),
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
