import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { laterPart, useLaterScreens } from '../screens/later';
import { useMeQuery } from '../store/accountApi';
import { selectUser } from '../store/session';
import { colors } from '../styles/tokens';
import { linkingFor } from './links';
import { NoticeBanner } from './NoticeBanner';
import { openingState, runOf } from './opening';
import { AUDIENCES, audienceOf } from './routes';
import { screenNamed } from './screenNamed';
import { TabsNavigator } from './TabsNavigator';

const Stack = createStackNavigator();
const SignInOffer = laterPart('SignInOffer');

/** Fetches the other screens once the first is drawn, so that a tap need not wait for them. */
function LaterDownload() {
  useLaterScreens();
  return null;
}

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
  const { tabs, stack, hasNotices } = AUDIENCES[audience];
  const store = useStore();
  const linking = useMemo(() => linkingFor(store.dispatch, audience), [audience, store]);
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
      {tabs && <SignInOffer />}
      <LaterDownload />
      {hasNotices && <NoticeBanner />}
    </NavigationContainer>
  );
}
