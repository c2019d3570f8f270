import { italianClock } from '@private-driver/core/time';
import { routePoints } from '@private-driver/core/trip';
import { useEffect } from 'react';
import { useRequestsInfiniteQuery } from '../../../store/tripsApi';

const plain = (text) => text?.trim().toLowerCase() || null;

/** Alike for two requests that take the same party the same way at the same time. */
const identityOf = (trip) =>
  JSON.stringify([
    routePoints(trip).map(({ placeId, detail }) => [placeId, plain(detail)]),
    trip.type === 'time' && trip.durationHours,
    [trip.departAt, trip.returnAt].map((instant) => instant && italianClock(instant)),
    [trip.passengers, plain(trip.guestName)],
  ]);

/** The passenger's open or booked request for the same trip as `summary`, if there is one. */
export function useDuplicate(summary) {
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = useRequestsInfiniteQuery(
    { when: 'upcoming', q: summary.fromName },
  );
  const requests = currentData?.pages.flatMap(({ items }) => items) ?? [];

  // The list runs soonest first, so it is read only as far as this departure.
  const needsMore = hasNextPage && requests.at(-1)?.departAt <= summary.departAt;
  useEffect(() => {
    if (needsMore && !isFetching && !isError) fetchNextPage();
  }, [needsMore, isFetching, isError, fetchNextPage]);

  return requests.find((request) => !request.onHold && identityOf(request) === identityOf(summary));
}
