import { t } from '@lingui/core/macro';
import { payNowRefusal } from '@private-driver/core/lifecycle';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Failure } from '../../../components/ui/Callout';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { useServerInfoQuery } from '../../../store/accountApi';
import { useConfirmQuoteMutation } from '../../../store/tripsApi';
import { useWide } from '../../../styles/useWide';
import { ClashWarning } from './ClashWarning';

/** The reason why a driver cannot ask for payment in advance on this quote, if there is one. */
export function usePayNowObstacle({ payLater }, { paypalId }) {
  const paypalSetUp = useServerInfoQuery().data?.payNow !== false;
  return payNowRefusal({ payLater, paypalSetUp, hasPaypalId: Boolean(paypalId) })?.reason;
}

function Choice({ notes, ...button }) {
  const lines = notes.filter(Boolean);
  return (
    <View className="gap-1">
      <Button accessibilityHint={lines.join('. ')} {...button} />
      {lines.map((line) => (
        <Text key={line} variant="small" className="text-center">
          {line}
        </Text>
      ))}
    </View>
  );
}

/** Both ways to confirm, each over who pays and when. A clash is asked about first. */
export function ConfirmButtons({ offer, driver, reload }) {
  const [confirm] = useConfirmQuoteMutation();
  const [{ busyWith, askingAbout, error }, setAttempt] = useState({});
  const obstacle = usePayNowObstacle(offer.quote, driver);
  const wide = useWide();
  const book = (paymentMode) =>
    confirm({ requestId: offer.id, quoteId: offer.quote.id, paymentMode });

  async function press(paymentMode) {
    setAttempt({ busyWith: paymentMode });
    // The driver may have booked another trip since this one was read.
    const { data: current = offer } = await reload();
    if (current.clashes?.length) setAttempt({ askingAbout: paymentMode });
    else setAttempt({ error: (await book(paymentMode)).error });
  }

  const choice = (paymentMode, possible = true) => ({
    busy: busyWith === paymentMode,
    disabled: !possible || (Boolean(busyWith) && busyWith !== paymentMode),
    onPress: () => press(paymentMode),
  });
  const payNowNotes = {
    no_paypal_id: t`Pay Now needs a PayPal ID in your profile`,
    no_paypal: t`Pay Now is off: this server is not set up for PayPal`,
  };
  const promised = obstacle === 'pay_later_promised';

  return (
    <>
      <Failure error={error} />
      <View className={wide ? 'flex-row flex-wrap items-start justify-center gap-6' : 'gap-2'}>
        {!promised && (
          <Choice
            compact={Boolean(obstacle) && !wide}
            label={t`Confirm & Pay Now`}
            notes={[t`The passenger pays you now, through PayPal`, payNowNotes[obstacle]]}
            {...choice('pay_now', !obstacle)}
          />
        )}
        <Choice
          compact={!obstacle && !wide}
          variant={obstacle ? 'primary' : 'secondary'}
          label={t`Confirm & Pay Later`}
          notes={[
            promised
              ? t`The passenger pays you after the trip, as your quote promised`
              : t`The passenger pays you after the trip`,
          ]}
          {...choice('pay_later')}
        />
      </View>
      {askingAbout && (
        <ConfirmDialog
          title={t`Book both trips?`}
          message={t`One driver cannot be on time for both. Confirming binds you.`}
          confirmLabel={t`Confirm anyway`}
          onConfirm={() => book(askingAbout).unwrap()}
          onClose={() => setAttempt({})}
        >
          <ClashWarning offer={offer} />
        </ConfirmDialog>
      )}
    </>
  );
}
