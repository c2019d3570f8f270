import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Dialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { useShare } from '../../../hooks/useShare';
import { bookingText } from './bookingText';

function ShareDialog({ request, onClose }) {
  const [withPrice, setWithPrice] = useState(false);
  const [sharedText, setSharedText] = useState(null);
  const { copied, share } = useShare();
  const text = bookingText(request, { withPrice });

  return (
    <Dialog
      title={t`Share with the guest`}
      onClose={onClose}
      actions={
        <>
          <ChoiceRow
            role="checkbox"
            title={t`Include the price`}
            chosen={withPrice}
            onPress={() => setWithPrice(!withPrice)}
          />
          {copied && sharedText === text && (
            <Callout tone="success" role="status" message={t`Copied. Paste it into a message.`} />
          )}
          <Button
            icon="share-outline"
            label={t`Share`}
            onPress={() => share(text).then(() => setSharedText(text))}
          />
          <Button compact variant="quiet" label={t`Close`} onPress={onClose} />
        </>
      }
    >
      <View className="rounded-field bg-card p-3.5">
        <Text selectable>{text}</Text>
      </View>
    </Dialog>
  );
}

/** Shows the booking as a message, and hands that to the share sheet. */
export function ShareBooking({ request }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="neutral"
        icon="share-outline"
        label={t`Share booking`}
        onPress={() => setOpen(true)}
      />
      {open && <ShareDialog request={request} onClose={() => setOpen(false)} />}
    </>
  );
}
