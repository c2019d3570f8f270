import { t } from '@lingui/core/macro';
import { formatEmail } from '@private-driver/core/email';
import { formatPhone } from '@private-driver/core/phone';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ContactButtons } from '../../../components/person/ContactButtons';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { useSetFavouriteMutation } from '../../../store/driversApi';
import { useStartRequest } from '../request';

/** Starts a request that is addressed to one driver, which only a favourite can be. */
function RequestQuoteDialog({ driver: { id: driverId, favourite }, onClose }) {
  const { askDriver } = useStartRequest();
  const [setFavourite] = useSetFavouriteMutation();

  async function start() {
    if (!favourite) await setFavourite({ driverId, favourite: true }).unwrap();
    askDriver(driverId);
  }

  return (
    <ConfirmDialog
      title={t`Chat opens with a quote`}
      message={
        favourite
          ? t`Send this driver a trip, and you can chat once they have quoted.`
          : t`Send this driver a trip, and you can chat once they have quoted. Requesting a quote also adds them to your favourites.`
      }
      confirmLabel={t`Request a quote`}
      onConfirm={start}
      onClose={onClose}
    />
  );
}

export function Contacts({ driver }) {
  const { id: driverId, chatRequestId, phone, email } = driver;
  const navigation = useNavigation();
  const [offering, setOffering] = useState(false);

  function chat() {
    if (chatRequestId) navigation.navigate('Chat', { requestId: chatRequestId, driverId });
    else setOffering(true);
  }

  return (
    <View className="gap-2">
      <ContactButtons phone={phone} email={email} onChat={chat} />
      <Text selectable variant="small" className="text-center">
        {[formatPhone(phone), formatEmail(email)].filter(Boolean).join('\n')}
      </Text>
      {offering && <RequestQuoteDialog driver={driver} onClose={() => setOffering(false)} />}
    </View>
  );
}
