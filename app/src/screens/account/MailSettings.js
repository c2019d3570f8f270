import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Callout, Failure } from '../../components/ui/Callout';
import { MenuRow } from '../../components/ui/MenuRow';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useSavePreferencesMutation, useServerInfoQuery } from '../../store/accountApi';

const noticesFor = (role) =>
  ({
    passenger: t`New quotes and unread chat. Codes and confirmations always come.`,
    driver: t`New requests, acceptances and unread chat. Codes and confirmations always come.`,
    admin: t`Drivers who wait for review`,
  })[role];

function NoticeSwitch({ user }) {
  const [save, { isLoading, originalArgs, error }] = useSavePreferencesMutation();
  const { mailNotices } = isLoading ? originalArgs : user;
  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t`Notices by e-mail`}
        detail={noticesFor(user.role)}
        on={mailNotices}
        onChange={(on) => isLoading || save({ mailNotices: on })}
      />
      <Failure error={error} />
    </>
  );
}

function useMailServer(user) {
  const { data: server } = useServerInfoQuery();
  return { mail: server?.mail, needsProof: server?.mail && !server.demo && !user.emailProved };
}

/** Asks for the proof without which a server that sends mail sends no notices. */
export function ProofReminder({ user, onProve }) {
  if (!useMailServer(user).needsProof) return null;
  return (
    <Callout
      tone="accent"
      title={t`Your address is not confirmed`}
      message={t`Until it is, we send you no notices.`}
    >
      <Button compact label={t`Confirm your e-mail`} onPress={onProve} />
    </Callout>
  );
}

/** The address, where codes can arrive, and the switch for notices. */
export function MailSettings({ user, onProve }) {
  const { mail, needsProof } = useMailServer(user);
  return (
    <Section title={t`E-mail`}>
      <View>
        {mail && !needsProof && (
          <MenuRow
            icon="mail-outline"
            title={user.emailProved ? t`Change e-mail address` : t`Confirm your e-mail`}
            onPress={onProve}
          />
        )}
        <NoticeSwitch user={user} />
      </View>
      {mail === false && (
        <Text variant="small">
          {t`This server sends no e-mail. No notices arrive, and the address cannot be confirmed or changed.`}
        </Text>
      )}
    </Section>
  );
}
