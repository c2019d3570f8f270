import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { laterPart, useLaterScreens } from '../screens/later';
import { useMeQuery } from '../store/accountApi';
import { selectSession, selectUser } from '../store/session';
import { colors } from '../styles/tokens';
import { linkingFor } from './links';
import { NoticeBanner } from './NoticeBanner';
import { openingState, runOf } from './opening';
import { AUDIENCES, audienceOf } from './routes';
import { screenNamed } from './screenNamed';
import { TabsNavigator } from './TabsNavigator';

const Stack = createStackNavigator();
const SignInOffer = laterPart('SignInOffer');

/** Time for the first screen's own data to have the line to itself. */
const LATER_DOWNLOAD_MS = 700;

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

  // The other screens are fetched ahead, so that a tap need not wait for them.
  useEffect(() => {
    const timer = setTimeout(useLaterScreens.load, LATER_DOWNLOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  const audience = audienceOf(user);
  return <AudienceNavigator key={`${audience} ${user?.id}`} audience={audience} />;
}

function AudienceNavigator({ audience }) {
  const { tabs, stack, hasNotices } = AUDIENCES[audience];
  const store = useStore();
  const linking = useMemo(() => linkingFor(store.dispatch, audience), [audience, store]);
  const { offer } = useSelector(selectSession);
  const [opening, setOpening] = useState(null);

  useEffect(() => {
    openingState(store, audience).then((state) => setOpening({ state }));
  }, [audience, store]);

  if (!opening) return null;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={opening.state}
      onStateChange={(state) => Object.assign(runOf(store), { state })}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {tabs && <Stack.Screen name="Tabs">{() => <TabsNavigator tabs={tabs} />}</Stack.Screen>}
        {stack.map(({ name, screen }) => (
          <Stack.Screen key={name} name={name} component={screenNamed(screen)} />
        ))}
      </Stack.Navigator>
      {tabs && offer && <SignInOffer />}
      {hasNotices && <NoticeBanner />}
    </NavigationContainer>
  );
}
