import { t } from '@lingui/core/macro';
import { mayBeCharged } from '@private-driver/core/payment';
import { refundAdvice } from '@private-driver/core/words/payments';
import { formatItalianTime } from '@private-driver/core/words/time';
import { partySummary, tripTitle } from '@private-driver/core/words/trip';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ConfirmDialog, Dialog } from '../../../components/ui/Dialog';
import { useCancelRequestMutation } from '../../../store/tripsApi';

const inBrief = (request) =>
  [tripTitle(request), formatItalianTime(request.departAt), partySummary(request)].join(', ');

export function EarlierVersionDialog({
  sender: { earlier, replaceEarlier, keepEarlier, dismiss },
}) {
  const trip = inBrief(earlier);
  return (
    <Dialog
      title={t`An earlier version was sent`}
      message={t`It reached the drivers before you made changes: ${trip}.`}
      onClose={dismiss}
      actions={
        <>
          <Button
            label={
              earlier.status === 'open' ? t`Cancel it and send this one` : t`Send this one too`
            }
            onPress={replaceEarlier}
          />
          <Button
            compact
            variant="quiet"
            label={t`Keep only the earlier one`}
            onPress={keepEarlier}
          />
        </>
      }
    />
  );
}

/** Shown once the repeat of a `booking` on hold has gone out, so that a failed Send costs nothing. */
export function ReleaseDialog({ booking, onClose }) {
  const [release] = useCancelRequestMutation();
  const trip = inBrief(booking);
  return (
    <ConfirmDialog
      danger
      title={t`Sent. Release the booking on hold?`}
      message={t`You still hold this booking: ${trip}. Releasing it ends it for both of you, and cannot be undone.`}
      confirmLabel={t`Release booking`}
      cancelLabel={t`Leave it on hold`}
      onConfirm={() => release({ requestId: booking.id }).unwrap()}
      onClose={onClose}
    >
      {mayBeCharged(booking.payment) && (
        <Callout tone="accent" message={refundAdvice('passenger')} />
      )}
    </ConfirmDialog>
  );
}
