import { estimateRoute } from '#core';

const REMEMBERED = 20_000;
const routes = new Map();

/** Core's `estimateRoute`, remembered, since many drivers ask for the same few roads. */
export function roadBetween(placeIds) {
  const key = placeIds.join('>');
  if (!routes.has(key)) {
    if (routes.size >= REMEMBERED) routes.clear();
    routes.set(key, estimateRoute(placeIds));
  }
  return routes.get(key);
}
