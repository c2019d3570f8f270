import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { NotLoaded } from '../components/ui/NotLoaded';
import { Screen } from '../components/ui/Screen';
import { useMeQuery } from '../store/accountApi';
import { selectOnline } from '../store/device';
import { selectUser } from '../store/session';
import { colors } from '../styles/tokens';
import { linkingFor } from './links';
import { NoticeBanner } from './NoticeBanner';
import { openingState, runOf } from './opening';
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
  const store = useStore();
  const user = useSelector(selectUser);
  const { fulfilledTimeStamp: answeredAt } = useMeQuery(undefined, { skip: !user });

  useEffect(() => {
    const run = runOf(store);
    if (answeredAt >= run.startedAt) run.tokenWorked = true;
  }, [answeredAt, store]);

  const audience = audienceOf(user);
  return <AudienceNavigator key={`${audience} ${user?.id}`} audience={audience} />;
}

function AudienceNavigator({ audience }) {
  const { load, tabs, stack, hasNotices } = AUDIENCES[audience];
  const store = useStore();
  const online = useSelector(selectOnline);
  const linking = useMemo(() => linkingFor(store.dispatch, audience), [audience, store]);
  const [{ screens, initialState, failed }, setLoaded] = useState({});

  const open = useCallback(() => {
    Promise.all([load(), openingState(store, audience)]).then(
      ([loaded, state]) => setLoaded({ screens: loaded, initialState: state }),
      () => setLoaded({ failed: true }),
    );
  }, [audience, load, store]);

  useEffect(() => {
    if (!screens) open();
  }, [online, open, screens]);

  if (failed) {
    return (
      <Screen>
        <NotLoaded onRetry={open} />
      </Screen>
    );
  }
  if (!screens) return null;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      onStateChange={(state) => Object.assign(runOf(store), { state })}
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
      {tabs && <screens.SignInOffer />}
      {hasNotices && <NoticeBanner />}
    </NavigationContainer>
  );
}
