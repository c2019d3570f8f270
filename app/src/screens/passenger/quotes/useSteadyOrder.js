import { rankQuotes } from '@private-driver/core/comparison';
import { useMemo, useState } from 'react';

const idsOf = (quotes) => quotes.map(({ id }) => id);

/**
 * The quotes in an order that only the passenger changes. One that arrives joins the end, and one
 * that changes keeps its place, until `arrange` ranks them again. The order of a `saved` copy holds
 * only until the server has answered.
 */
export function useSteadyOrder(request, saved) {
  const { quotes } = request;
  const hold = (view, before) => ({
    view,
    saved,
    ids: idsOf(rankQuotes(quotes, request, view)),
    known: new Set(idsOf(quotes)),
    // New quotes keep their mark through one sorting, so that they can be found in their new places.
    familiar: before?.known ?? new Set(idsOf(quotes)),
  });
  const [held, setHeld] = useState(() => hold({ sort: 'fit' }));

  const ranked = useMemo(
    () => rankQuotes(request.quotes, request, held.view),
    [request, held.view],
  );
  const placed = new Set(held.ids);
  const arrivals = idsOf(ranked).filter((id) => !placed.has(id));
  if (held.saved && !saved) setHeld(hold(held.view, held));
  else if (arrivals.length > 0) setHeld({ ...held, ids: [...held.ids, ...arrivals] });

  const byId = new Map(quotes.map((quote) => [quote.id, quote]));
  return {
    view: held.view,
    shown: held.ids.flatMap((id) => byId.get(id) ?? []),
    isNew: ({ id }) => !held.familiar.has(id),
    newCount: ranked.filter(({ id }) => !held.known.has(id)).length,
    outOfOrder: idsOf(ranked).join() !== held.ids.join(),
    arrange: (change) => setHeld(hold({ ...held.view, ...change }, held)),
    clearFilters: () => setHeld(hold({ sort: held.view.sort }, held)),
  };
}
