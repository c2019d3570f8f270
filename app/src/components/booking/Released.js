import { t } from '@lingui/core/macro';
import { mayBeCharged } from '@private-driver/core/payment';
import { refundAdvice } from '@private-driver/core/words/payments';
import { Callout } from '../ui/Callout';

/** A booking that ended on hold, with the way back for money that was paid. */
export function Released({ role, trip: { payment }, children }) {
  const isOwedBack = mayBeCharged(payment);
  return (
    <Callout
      tone={isOwedBack ? 'accent' : 'muted'}
      title={t`This booking was released`}
      message={isOwedBack ? refundAdvice(role) : t`It binds nobody, and nothing is owed.`}
    >
      {children}
    </Callout>
  );
}
