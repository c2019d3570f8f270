import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { AddressSheet } from '../../components/person/AddressSheet';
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

/** The address, with its proof where codes can arrive, and the switch for notices. */
export function MailSettings({ user }) {
  const { data: server } = useServerInfoQuery();
  const [proving, setProving] = useState(false);
  const prove = () => setProving(true);
  const needsProof = server?.mail && !server.demo && !user.emailProved;

  return (
    <Section title={t`E-mail`}>
      {needsProof && (
        <Callout
          tone="accent"
          title={t`Your address is not confirmed`}
          message={t`Until it is, we send you no notices.`}
        >
          <Button compact label={t`Confirm your e-mail`} onPress={prove} />
        </Callout>
      )}
      <View>
        {server?.mail && !needsProof && (
          <MenuRow
            icon="mail-outline"
            title={user.emailProved ? t`Change e-mail address` : t`Confirm your e-mail`}
            onPress={prove}
          />
        )}
        <NoticeSwitch user={user} />
      </View>
      {server?.mail === false && (
        <Text variant="small">
          {t`This server sends no e-mail. No notices arrive, and the address cannot be confirmed or changed.`}
        </Text>
      )}
      {proving && (
        <AddressSheet
          reason={t`We send a six-digit code to the address below. Your password stays the same.`}
          onClose={() => setProving(false)}
        />
      )}
    </Section>
  );
}
