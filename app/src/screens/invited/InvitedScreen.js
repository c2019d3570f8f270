import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { Avatar } from '../../components/files/Picture';
import { Screen } from '../../components/ui/Screen';
import { EmptyState, Unloaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useInviteQuery } from '../../store/accountApi';
import { selectUser } from '../../store/session';

function wordsFor(user, { driverId, displayName }) {
  if (user?.id === driverId) {
    return [t`This is your own link`, t`Passengers who open it can add you to their favourites.`];
  }
  return [
    t`${displayName} invites you`,
    user
      ? t`You already drive with us. Only passengers keep favourites, so there is nothing to do.`
      : t`Join Private Driver to add this chauffeur to your favourites and ask for quotes, or to drive yourself. It is free.`,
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
  const user = useSelector(selectUser);
  const query = useInviteQuery(code);
  const unknown = query.error?.status === 404;
  const invite = unknown ? undefined : query.currentData;
  const role = user?.role;
  const driverId = invite?.driverId;

  useEffect(() => {
    if (driverId && role === 'passenger') navigation.replace('Driver', { driverId });
  }, [driverId, navigation, role]);

  if (!invite || role === 'passenger') {
    return (
      <Screen title={t`Invitation`}>
        {unknown ? (
          <EmptyState
            icon="link-outline"
            title={t`This invitation is not valid`}
            message={t`The link may be cut short, or the driver is not available. Ask for it again.`}
            action={{ label: t`Continue`, onPress: navigation.goBack }}
          />
        ) : (
          <Unloaded query={query} />
        )}
      </Screen>
    );
  }

  const footer = user ? (
    <Button label={t`Continue`} onPress={navigation.goBack} />
  ) : (
    <>
      <Button label={t`Create account`} onPress={() => navigation.navigate('SignUp')} />
      <Button
        variant="secondary"
        label={t`Sign in`}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
  return (
    <Screen title={t`Invitation`} footer={footer}>
      <Greeting user={user} invite={invite} />
    </Screen>
  );
}
