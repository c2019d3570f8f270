import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Fact } from '../../../components/ui/Fact';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useShare } from '../../../hooks/useShare';
import { WithOwnDriver } from './WithOwnDriver';

function Invitation({ driver: { displayName, inviteUrl, status } }) {
  const { share, copied } = useShare();
  const approved = status === 'approved';
  const message = t`${displayName} invites you to Private Driver. Add me to your favourites and ask me for a quote: ${inviteUrl}`;

  return (
    <Screen
      title={t`Invite contacts`}
      footer={
        <>
          {copied && <Callout tone="success" message={t`Copied. Paste it into a message`} />}
          <Button
            icon="share-social-outline"
            label={t`Share your link`}
            disabled={!approved}
            onPress={() => share(message)}
          />
        </>
      }
    >
      <Text variant="title">{t`Bring your clients with you`}</Text>
      <View className="gap-3">
        <Fact
          icon="heart"
          tone="accent"
        >{t`Your link opens your profile, where they add you to their favourites`}</Fact>
        <Fact
          icon="ribbon"
          tone="accent"
        >{t`Each hotel, agency or company that does so is a recommendation`}</Fact>
        <Fact
          icon="car-sport"
          tone="accent"
        >{t`Other drivers can join with it too, for free`}</Fact>
      </View>
      {approved ? (
        <Card>
          <Text variant="label">{t`Your link`}</Text>
          <Text selectable tone="accent">
            {inviteUrl}
          </Text>
        </Card>
      ) : (
        <Callout message={t`Your link starts working once you are approved.`} />
      )}
    </Screen>
  );
}

export function InviteScreen() {
  return (
    <WithOwnDriver title={t`Invite contacts`}>
      {(driver) => <Invitation driver={driver} />}
    </WithOwnDriver>
  );
}
