import { useRepeatTrip } from '../request/useRepeatTrip';

/** The new requests that can start from this one, as `{title, icon, onPress}`. */
export function useNextTrips(request) {
  const { repeat, returnTrip } = useRepeatTrip();
  return [
    { title: 'Repeat', icon: 'repeat', onPress: () => repeat(request) },
    request.type === 'transfer' && {
      title: 'Return trip',
      icon: 'swap-horizontal',
      onPress: () => returnTrip(request),
    },
  ].filter(Boolean);
}
