import { plural, t } from '@lingui/core/macro';
import { awaitsPayer } from '@private-driver/core/payment';
import { paymentLine } from '@private-driver/core/words/payments';

const step = (icon, tone, text) => ({ icon, tone, text });

function whileOpen({ acceptedCount, newQuoteCount, priceCents, fittingPriceCents }) {
  if (acceptedCount) return step('hourglass-outline', 'info', t`Waiting for the driver to confirm`);
  if (newQuoteCount) {
    const text = plural(newQuoteCount, { one: '# new quote', other: '# new quotes' });
    return step('pricetag', 'accent', text);
  }
  const noneFits = priceCents !== null && fittingPriceCents === null;
  return noneFits ? step('people-outline', 'accent', t`No quote fits your party yet`) : null;
}

function whileOnHold({ warned, returned }) {
  if (warned === 'driver') {
    return step('pause-circle', 'danger', t`The driver is deciding whether to keep this booking`);
  }
  return returned
    ? step('alert-circle', 'danger', t`Your driver is back: keep or release this booking`)
    : step('alert-circle', 'danger', t`Your driver is no longer available`);
}

/** What a request in a list waits for, or who drives it, as `{icon, tone, text}`; or null. */
export function nextStepOf(request) {
  const { status, hold, bookedQuote, payment } = request;
  if (status === 'open') return whileOpen(request);
  if (hold) return whileOnHold(hold);
  if (!bookedQuote || status === 'cancelled') return null;
  const text = `${bookedQuote.driver.displayName} · ${paymentLine(payment)}`;
  return awaitsPayer(payment) ? step('card', 'accent', text) : step('car-sport', 'success', text);
}
