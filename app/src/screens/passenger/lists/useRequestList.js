import { usePagedItems } from '../../../components/ui/PagedList';
import { useRequestsInfiniteQuery } from '../../../store/tripsApi';

/**
 * One half of the passenger's requests, 'upcoming' or 'past'. When it is empty, `others` are the
 * first of the other half, so that the empty state can say where they are.
 */
export function useRequestList(when, search) {
  const q = search || undefined;
  const query = useRequestsInfiniteQuery({ when, q });
  const items = usePagedItems(query);
  const otherQuery = useRequestsInfiniteQuery(
    { when: when === 'past' ? 'upcoming' : 'past', q },
    { skip: items?.length !== 0 },
  );
  return { query, items, otherQuery, others: usePagedItems(otherQuery) };
}
