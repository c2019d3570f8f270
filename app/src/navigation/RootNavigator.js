import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../components/ui/Screen';
import { EmptyState } from '../components/ui/States';
import { useMeQuery } from '../store/accountApi';
import { selectOnline, selectReady } from '../store/device';
import { selectSession, selectUser } from '../store/session';
import { colors } from '../styles/tokens';
import { linkingFor, openingState } from './links';
import { NoticeBanner } from './NoticeBanner';
import { PasswordOffer } from './PasswordOffer';
import { AUDIENCES, audienceOf } from './routes';
import { TabsNavigator } from './TabsNavigator';

const Stack = createStackNavigator();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.sheet,
    text: colors.ink,
    border: colors.hairline,
  },
};

/** One stack, which switches with who is signed in. */
export function RootNavigator() {
  const ready = useSelector(selectReady);
  const user = useSelector(selectUser);
  useMeQuery(undefined, { skip: !user });

  const audience = audienceOf(user);
  return ready && <AudienceNavigator key={audience} audience={audience} />;
}

function AudienceNavigator({ audience }) {
  const { load, tabs, stack, hasNotices } = AUDIENCES[audience];
  const online = useSelector(selectOnline);
  const { inviteCode } = useSelector(selectSession);
  const linking = useMemo(() => linkingFor(audience), [audience]);
  const [{ screens, initialState, failed }, setLoaded] = useState({});

  useEffect(() => {
    if (screens) return;
    load().then(
      (loaded) => setLoaded({ screens: loaded, initialState: openingState(audience, inviteCode) }),
      () => setLoaded({ failed: true }),
    );
  }, [audience, inviteCode, load, online, screens]);

  if (failed) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-offline-outline"
          title="The app did not finish loading"
          message="Check your connection, then reload the page."
        />
      </Screen>
    );
  }
  if (!screens) return null;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => 'Private Driver' }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {tabs && (
          <Stack.Screen name="Tabs">
            {() => <TabsNavigator tabs={tabs} screens={screens} />}
          </Stack.Screen>
        )}
        {stack.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} getComponent={() => screens[screen]} />
        ))}
      </Stack.Navigator>
      {tabs && <PasswordOffer />}
      {hasNotices && <NoticeBanner />}
    </NavigationContainer>
  );
}
