import { formatPhone } from '@private-driver/core/phone';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ContactButtons } from '../../../components/person/ContactButtons';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { useOpenStep } from '../request/useOpenStep';
import { tripEdited } from '../request/draftSlice';
import { useSetFavouriteMutation } from '../../../store/driversApi';

/** Starts a request that is addressed to one driver, which only a favourite can be. */
function RequestQuoteDialog({ driver: { id: driverId, favourite }, onClose }) {
  const dispatch = useDispatch();
  const openStep = useOpenStep();
  const [setFavourite] = useSetFavouriteMutation();

  async function start() {
    if (!favourite) await setFavourite({ driverId, favourite: true }).unwrap();
    dispatch(tripEdited({ target: 'favourites', driverIds: [driverId] }));
    openStep('RouteStep');
  }

  return (
    <ConfirmDialog
      title="Chat opens with a quote"
      message={`Send this driver a trip, and you can chat once they have quoted.${favourite ? '' : ' Requesting a quote also adds them to your favourites.'}`}
      confirmLabel="Request a quote"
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
        {[formatPhone(phone), email].filter(Boolean).join('\n')}
      </Text>
      {offering && <RequestQuoteDialog driver={driver} onClose={() => setOffering(false)} />}
    </View>
  );
}
