import { DAY, MINUTE } from '#core';
import { KINDS } from './kinds/index.js';

/** Lets a phone that is reconnecting come back, and a burst of quotes share a mail. */
export const WAIT_IF_AWAY = 3000;
export const WAIT_IF_CONNECTED = 5 * MINUTE;
const GAP = 15 * MINUTE;
const MOST_A_DAY = 20;

/** When a reader may next be mailed a notice of `kind`, given those sent, as `{kind, sentAt}`. */
export function nextNoticeAt(kind, sent) {
  if (KINDS[kind].isUrgent) return 0;
  const latestFirst = sent.toSorted((a, b) => b.sentAt - a.sentAt);
  const after = (notice, wait) => (notice ? notice.sentAt + wait : 0);
  return Math.max(
    after(
      latestFirst.find((notice) => notice.kind === kind),
      GAP,
    ),
    after(latestFirst[MOST_A_DAY - 1], DAY),
  );
}
