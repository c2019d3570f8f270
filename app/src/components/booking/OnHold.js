import { t } from '@lingui/core/macro';
import { actionsOf } from '@private-driver/core/lifecycle';
import { mayBeCharged } from '@private-driver/core/payment';
import { refundAdvice } from '@private-driver/core/words/payments';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Callout, Failure } from '../ui/Callout';
import { ConfirmDialog } from '../ui/Dialog';

/** A `[title, message]` for each role: the other party is `away` or `back`, or it was the reader. */
const holdWords = () => ({
  passenger: {
    away: [
      t`On hold: your driver is no longer available`,
      t`Do not count on this booking. Repeat the request to get quotes from other drivers.`,
    ],
    back: [
      t`On hold: your driver is back`,
      t`Keep the booking, or release it if you have made other plans. Unless you keep it, it is released at departure.`,
    ],
    self: [
      t`On hold: the driver decides`,
      t`The driver was warned while your account was suspended. Do not count on this booking unless they keep it.`,
    ],
  },
  driver: {
    away: [
      t`On hold: the passenger is no longer available`,
      t`Their account was suspended or deleted, so do not count on this booking.`,
    ],
    back: [
      t`On hold: the passenger is back`,
      t`Keep the booking, or release it if you have made other plans. Unless you keep it, it is released at departure.`,
    ],
    self: [
      t`On hold: the passenger decides`,
      t`The passenger was told that you were not available. Do not drive this trip unless they keep the booking.`,
    ],
  },
});

function caseOf(role, { warned, returned }) {
  if (warned !== role) return 'self';
  return returned ? 'back' : 'away';
}

/**
 * A request or an offer whose booking is on hold, with Keep and Release for the party who chooses.
 * `keep` is a mutation's `[trigger, state]`, and `release` a trigger. Children are further buttons.
 */
export function OnHold({ role, trip, keep: [keep, keeping], release, children }) {
  const [releasing, setReleasing] = useState(false);
  const [title, message] = holdWords()[role][caseOf(role, trip.hold)];
  const can = actionsOf(role, trip);
  const ids = { requestId: trip.id };

  return (
    <Callout tone={can.keep ? 'accent' : 'danger'} icon="pause-circle" {...{ title, message }}>
      <Failure error={keeping.error} />
      {can.release && (
        <View className="flex-row flex-wrap gap-2">
          {can.keep && (
            <Button
              compact
              className="grow"
              label={t`Keep booking`}
              busy={keeping.isLoading}
              onPress={() => keep(ids)}
            />
          )}
          {children}
          <Button
            compact
            variant="neutral"
            className="grow"
            label={t`Release booking`}
            onPress={() => setReleasing(true)}
          />
        </View>
      )}
      {releasing && (
        <ConfirmDialog
          danger
          title={t`Release this booking?`}
          message={t`It ends for both of you, and that cannot be undone.`}
          confirmLabel={t`Release`}
          onConfirm={() => release(ids).unwrap()}
          onClose={() => setReleasing(false)}
        >
          {mayBeCharged(trip.payment) && <Callout tone="accent" message={refundAdvice(role)} />}
        </ConfirmDialog>
      )}
    </Callout>
  );
}
