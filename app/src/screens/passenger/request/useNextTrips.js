import { t } from '@lingui/core/macro';
import { hasReturnTrip } from './tripCopies';
import { useStartRequest } from './useStartRequest';

/** The new requests that can start from this one, as `{title, icon, onPress}`. */
export function useNextTrips(request) {
  const { repeat, returnTrip } = useStartRequest();
  return [
    { title: t`Repeat`, icon: 'repeat', onPress: () => repeat(request) },
    hasReturnTrip(request) && {
      title: t`Return trip`,
      icon: 'swap-horizontal',
      onPress: () => returnTrip(request),
    },
  ].filter(Boolean);
}
