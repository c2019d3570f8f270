import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useActivityQuery } from '../store/accountApi';
import { colors, columnWidth } from '../styles/tokens';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

/** In a browser the other tabs stay in the page, where the keyboard must not reach them. */
function TabPage({ children }) {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function TabsNavigator({ tabs, screens }) {
  const insets = useSafeAreaInsets();
  const { data: activity } = useActivityQuery(undefined, { skip: !tabs.some((tab) => tab.badge) });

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
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 15, fontWeight: '600' },
        tabBarBadgeStyle: { backgroundColor: colors.accent, color: colors.onAccent, fontSize: 11 },
        tabBarStyle: {
          alignSelf: 'center',
          width: '100%',
          maxWidth: columnWidth,
          height: BAR_HEIGHT + insets.bottom,
        },
      }}
    >
      {tabs.map(({ name, screen, icon, badge }) => {
        const count = activity && badge?.(activity);
        return (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={() => screens[screen]}
            options={{
              tabBarAccessibilityLabel: count ? `${name}, ${count} new` : name,
              tabBarBadge: count || undefined,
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
