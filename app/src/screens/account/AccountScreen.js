import { t } from '@lingui/core/macro';
import { formatEmail } from '@private-driver/core/email';
import { formatPhone } from '@private-driver/core/phone';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { MenuRow } from '../../components/ui/MenuRow';
import { Avatar } from '../../components/files/Picture';
import { AddressSheet } from '../../components/person/AddressSheet';
import { LanguageChoice } from '../../components/person/LanguageChoice';
import { RoleChips } from '../../components/person/RoleChips';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useOwnDriverQuery } from '../../store/ownDriverApi';
import { selectUser } from '../../store/session';
import { signOut } from '../../store/tokensToEnd';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { MailSettings, ProofReminder } from './MailSettings';

export function AccountScreen({ navigation }) {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const isDriver = user.role === 'driver';
  const { data: driver } = useOwnDriverQuery(undefined, { skip: !isDriver });
  const [dialog, setDialog] = useState(null);
  const open = (screen) => () => navigation.navigate(screen);
  const prove = () => setDialog('address');

  return (
    <Screen title={t`Account`}>
      <View className="items-center gap-1">
        <Avatar size={96} name={user.displayName} path={driver?.photoUrl} />
        <Text variant="heading" className="mt-2 max-w-full text-center">
          {user.displayName}
        </Text>
        <Text tone="muted" className="max-w-full text-center">
          {formatEmail(user.email)}
        </Text>
        <View className="mt-1 flex-row flex-wrap justify-center gap-2">
          <RoleChips user={user} />
        </View>
      </View>
      <ProofReminder user={user} onProve={prove} />
      <View>
        <MenuRow
          icon="person-outline"
          title={t`Edit profile`}
          detail={formatPhone(user.phone)}
          onPress={open('EditProfile')}
        />
        <MenuRow
          icon="key-outline"
          title={user.hasPassword ? t`Change password` : t`Set a password`}
          onPress={open('Password')}
        />
        {isDriver && (
          <MenuRow
            icon="share-social-outline"
            title={t`Invite contacts`}
            onPress={open('Invite')}
          />
        )}
      </View>
      <Section title={t`Language`}>
        <LanguageChoice />
      </Section>
      <MailSettings user={user} onProve={prove} />
      <View>
        <MenuRow icon="map-outline" title={t`Data credits`} onPress={open('Credits')} />
        <MenuRow
          icon="log-out-outline"
          tone="danger"
          title={t`Sign out`}
          onPress={() => setDialog('signOut')}
        />
        <MenuRow
          icon="trash-outline"
          tone="muted"
          title={t`Delete account`}
          onPress={() => setDialog('delete')}
        />
      </View>
      {dialog === 'address' && (
        <AddressSheet
          reason={t`We send a six-digit code to the address below. Your password stays the same.`}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'signOut' && (
        <ConfirmDialog
          danger
          title={t`Sign out?`}
          message={t`Drafts, unsent messages and saved lists are removed from this device.`}
          confirmLabel={t`Yes, sign out`}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && <DeleteAccountDialog user={user} onClose={() => setDialog(null)} />}
    </Screen>
  );
}
