import { t } from '@lingui/core/macro';
import { italianClock } from '@private-driver/core/time';
import { formatItalianTime } from '@private-driver/core/words/time';
import { useNow } from '../../hooks/useNow';
import { Text } from '../ui/Text';

/** When a trip leaves and comes back, a line each. Unless `dated`, a heading has given the day. */
export function TripTimes({ trip: { departAt, returnAt }, dated }) {
  const now = useNow();
  const back = returnAt && formatItalianTime(returnAt, now);
  return (
    <>
      <Text>
        {dated ? formatItalianTime(departAt, now) : italianClock(departAt).time}{' '}
        <Text tone="muted">{t`Italy time`}</Text>
      </Text>
      {Boolean(back) && <Text>{t`Return ${back}`}</Text>}
    </>
  );
}
