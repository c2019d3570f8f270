import { t } from '@lingui/core/macro';
import { DAY, italianDay } from '@private-driver/core/time';
import { formatItalianDay } from '@private-driver/core/words/time';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';

/** The ids of the requests that leave on another day than the one before them. */
export function firstOfEachDay(requests) {
  const days = requests.map(({ departAt }) => italianDay(departAt));
  return new Set(requests.filter((_, at) => days[at] !== days[at - 1]).map(({ id }) => id));
}

export function DayHeading({ instant }) {
  const now = useNow();
  const day = formatItalianDay(instant, now);
  const daysAhead = (Date.parse(italianDay(instant)) - Date.parse(italianDay(now))) / DAY;
  return (
    <Text variant="label" role="heading" aria-level={2} className="px-1 pt-1">
      {[t`Today · ${day}`, t`Tomorrow · ${day}`][daysAhead] ?? day}
    </Text>
  );
}
