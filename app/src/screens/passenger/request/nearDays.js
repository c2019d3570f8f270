import { t } from '@lingui/core/macro';
import { dayAfter } from '@private-driver/core/time';

// The days that a date field offers in one tap.

export const daysFromToday = (today) => [
  { value: today, label: t`Today` },
  { value: dayAfter(today), label: t`Tomorrow` },
];

export const daysOfReturn = (outwardDay) => [
  { value: outwardDay, label: t`Same day` },
  { value: dayAfter(outwardDay), label: t`Next day` },
];
