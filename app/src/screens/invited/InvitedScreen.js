import { useEffect } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { Avatar } from '../../components/files/Picture';
import { Screen } from '../../components/ui/Screen';
import { EmptyState, Unloaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useInviteQuery } from '../../store/accountApi';
import { inviteOpened, selectUser } from '../../store/session';

function wordsFor(user, { driverId, displayName }) {
  if (user?.id === driverId) {
    return ['This is your own link', 'Passengers who open it can add you to their favourites.'];
  }
  return [
    `${displayName} invites you`,
    user
      ? 'You already drive with us. Only passengers keep favourites, so there is nothing to do.'
      : 'Join Private Driver to add this chauffeur to your favourites and ask for quotes, or to drive yourself. It is free.',
  ];
}

function Greeting({ user, invite }) {
  const [title, message] = wordsFor(user, invite);
  return (
    <View className="grow items-center justify-center gap-3">
      <Avatar size={96} name={invite.displayName} />
      <Text variant="title" className="max-w-full text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-xs text-center">
        {message}
      </Text>
    </View>
  );
}

/** Where an invite link leads. A passenger goes straight on to the driver's profile. */
export function InvitedScreen({ navigation, route }) {
  const { code } = route.params;
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const query = useInviteQuery(code);
  const unknown = query.error?.status === 404;
  const invite = unknown ? undefined : query.currentData;
  const role = user?.role;
  const driverId = invite?.driverId;

  useEffect(() => {
    if (driverId && !role) dispatch(inviteOpened(code));
    if (driverId && role === 'passenger') navigation.replace('Driver', { driverId });
  }, [code, dispatch, driverId, navigation, role]);

  if (!invite || role === 'passenger') {
    return (
      <Screen title="Invitation">
        {unknown ? (
          <EmptyState
            icon="link-outline"
            title="This invitation is not valid"
            message="The link may be cut short, or the driver is not available. Ask for it again."
            action={{ label: 'Continue', onPress: navigation.goBack }}
          />
        ) : (
          <Unloaded query={query} />
        )}
      </Screen>
    );
  }

  const footer = user ? (
    <Button label="Continue" onPress={navigation.goBack} />
  ) : (
    <>
      <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
      <Button variant="secondary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  return (
    <Screen title="Invitation" footer={footer}>
      <Greeting user={user} invite={invite} />
    </Screen>
  );
}
