import { plural, t } from '@lingui/core/macro';
import { DAY, HOUR, italianDay, MINUTE } from '@private-driver/core/time';
import { refusalWords } from '@private-driver/core/words/refusals';
import { formatItalianTime, formatMinutes } from '@private-driver/core/words/time';
import { tripTitle } from '@private-driver/core/words/trip';

const URGENT_WITHIN = 3 * HOUR;

/** The word on an offer's chip: its stage, or what became of the request or the quote. */
export function offerStatus({ stage, status, onHold, quote }) {
  if (stage === 'booked') return onHold ? 'on_hold' : status;
  if (stage !== 'closed') return stage;
  if (status === 'cancelled' || status === 'expired') return status;
  return quote && quote.status !== 'withdrawn' ? quote.status : stage;
}

/** Why an offer is closed. One that an earlier release saved has the sentence but no code. */
export function closedLine({ closedCode, closedReason }) {
  if (closedCode === 'driver_unavailable') {
    return t`This quote ended while your account was suspended or not approved`;
  }
  return closedCode ? refusalWords(closedCode) : closedReason;
}

/** The `label` and `tone` of a chip that says how soon a trip leaves, or null once it has. */
export function countdown(departAt, now) {
  const left = new Date(departAt) - now;
  if (left <= 0) return null;
  if (left < DAY) {
    const time = formatMinutes(Math.ceil(left / MINUTE));
    return { label: t`In ${time}`, tone: left < URGENT_WITHIN ? 'danger' : 'accent' };
  }
  const days = (new Date(italianDay(departAt)) - new Date(italianDay(now))) / DAY;
  return { label: plural(days, { one: 'Tomorrow', other: 'In # days' }), tone: 'muted' };
}

/** "Roma (RM) → Napoli (NA), Sat 10 Jul, 10:00". */
export const clashLine = (clash, now) =>
  `${tripTitle(clash)}, ${formatItalianTime(clash.departAt, now)}`;
