import { api, TAGS } from '../api';

// The first event is read at once. Those close behind it wait, so a burst costs three readings.
const FIRST_PAUSE_MS = 400;
const LATER_PAUSE_MS = 900;
/** Past this many trips at once, one reading of the list is cheaper than one of each. */
const MOST_TRIPS = 3;
/** So that a thousand apps do not all ask a server that has just started. */
const LONGEST_CATCH_UP_MS = 2000;

/** Reads again what events could not patch. `endpoint` reads one of this user's trips. */
export function createRereader(dispatch, endpoint) {
  const [trips, tags] = [new Set(), new Set()];
  let pause = null;
  let catchingUp = null;
  let stopped = false;

  async function readTrip(id) {
    // A reading that is under way may be older than the event.
    await dispatch(api.util.getRunningQueryThunk(endpoint, id));
    if (stopped) return;
    dispatch(api.endpoints[endpoint].initiate(id, { subscribe: false, forceRefetch: true }));
  }

  function read(pauseMs) {
    pause = null;
    if (!trips.size && !tags.size) return;
    if (trips.size > MOST_TRIPS) tags.add('TripList').add('Trip');
    else trips.forEach(readTrip);
    dispatch(api.util.invalidateTags([...tags]));
    trips.clear();
    tags.clear();
    pause = setTimeout(read, pauseMs, LATER_PAUSE_MS);
  }

  return {
    /** Asks for a trip, if one is given, and for whatever is on screen with these tags. */
    soon(requestId, ...more) {
      if (requestId) trips.add(requestId);
      for (const tag of more) tags.add(tag);
      pause ??= setTimeout(read, 0, FIRST_PAUSE_MS);
    },
    /** For when events may have been missed. Calls that come meanwhile join the first. */
    everything(longestWait = LONGEST_CATCH_UP_MS) {
      catchingUp ??= setTimeout(() => {
        catchingUp = null;
        dispatch(api.util.invalidateTags(TAGS));
      }, Math.random() * longestWait);
    },
    stop() {
      [pause, catchingUp].forEach(clearTimeout);
      stopped = true;
    },
  };
}
