import { italianDay } from '@private-driver/core/time';
import { lastDeparture } from '@private-driver/core/trip';
import { useNow } from '../../../hooks/useNow';
import { useRequestQuery } from '../../../store/tripsApi';

/**
 * For a profile that was opened from a quote: the `travelDay` on which its papers must hold, unless
 * that has passed, and the quoted `vehicleId`. Papers are not judged while it is `loading`.
 */
export function useQuotedTrip({ driverId, requestId }) {
  const today = italianDay(useNow());
  const { currentData: request, isLoading } = useRequestQuery(requestId, {
    skip: !requestId,
    refetchOnMountOrArgChange: false,
  });
  if (!request) return { loading: isLoading };

  const day = italianDay(lastDeparture(request));
  return {
    travelDay: day >= today ? day : undefined,
    vehicleId: request.quotes?.find((quote) => quote.driverId === driverId)?.vehicleId,
  };
}
