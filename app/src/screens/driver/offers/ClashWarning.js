import { plural } from '@lingui/core/macro';
import { Callout } from '../../../components/ui/Callout';
import { useNow } from '../../../hooks/useNow';
import { clashLine } from './offerLabels';

/** Names the driver's bookings that an offer is in the way of, or nothing when there are none. */
export function ClashWarning({ offer: { clashes = [] } }) {
  const now = useNow();
  if (!clashes.length) return null;
  return (
    <Callout
      tone="danger"
      icon="calendar"
      title={plural(clashes.length, {
        one: 'Clashes with a booking',
        other: 'Clashes with # bookings',
      })}
      message={clashes.map((clash) => clashLine(clash, now)).join('\n')}
    />
  );
}
