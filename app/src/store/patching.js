import { api } from './api';

/**
 * Changes a cached reply in place. A reply that is on its way may have been read before the change,
 * so `change` runs again on that one, and must be harmless the second time.
 */
export const patchReply = (endpoint, arg, change) => (dispatch) => {
  const patch = () =>
    dispatch(api.util.updateQueryData(endpoint, arg, (data) => void change(data)));
  patch();
  dispatch(api.util.getRunningQueryThunk(endpoint, arg))?.then(patch);
};

/** Changes every cached list of an endpoint, as `change(pages, arg)`. */
export const patchLists = (endpoint, change) => (dispatch, getState) => {
  for (const arg of api.util.selectCachedArgsForQuery(getState(), endpoint)) {
    dispatch(patchReply(endpoint, arg, ({ pages }) => change(pages, arg)));
  }
};

export const rowIn = (pages, id) =>
  pages.flatMap(({ items }) => items).find((row) => row.id === id);

/** Keeps a row in a list, at the top if it is new there, or takes it out. */
export function placeRow(pages, row, belongs) {
  if (belongs) {
    const listed = rowIn(pages, row.id);
    if (listed) Object.assign(listed, row);
    else pages[0].items.unshift(row);
    return;
  }
  for (const { items } of pages) {
    const index = items.findIndex(({ id }) => id === row.id);
    if (index >= 0) items.splice(index, 1);
  }
}

/** A row as the most recently read list of an endpoint has it. */
export function latestRow(state, endpoint, id) {
  return Object.values(state.api.queries)
    .filter((entry) => entry.endpointName === endpoint && entry.data)
    .sort((a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp)
    .map(({ data }) => rowIn(data.pages, id))
    .find(Boolean);
}

/** Adds to one of the badges' counts. A count that is being read is read again instead. */
export const addToCount = (name, amount) => (dispatch) => {
  if (dispatch(api.util.getRunningQueryThunk('activity', undefined))) {
    dispatch(api.util.invalidateTags(['Activity']));
    return;
  }
  dispatch(
    api.util.updateQueryData('activity', undefined, (activity) => {
      activity[name] = Math.max(0, activity[name] + amount);
    }),
  );
};
