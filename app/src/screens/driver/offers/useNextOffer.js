import { useEffect } from 'react';
import { usePagedItems } from '../../../components/ui/PagedList';
import { useOffersInfiniteQuery } from '../../../store/tripsApi';

/** For a query that events keep true, and that each opened offer would otherwise read again. */
export const KEPT_BY_EVENTS = { refetchOnMountOrArgChange: 60 };

/**
 * The id of the next request to answer: the first unanswered one that came before `offer`, as the
 * list runs, or else the newest. The list may still hold `answeredId`, which was answered just now.
 */
export function useNextOffer(offer, answeredId) {
  const query = useOffersInfiniteQuery('open', KEPT_BY_EVENTS);
  const waiting = (usePagedItems(query) ?? []).filter(
    ({ id, stage, quote, skipped }) =>
      stage === 'open' && !quote && !skipped && id !== offer?.id && id !== answeredId,
  );
  const next = waiting.find(({ createdAt }) => createdAt <= offer?.createdAt) ?? waiting[0];

  const { fetchNextPage } = query;
  const needsMore = !next && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage]);

  return next?.id;
}
