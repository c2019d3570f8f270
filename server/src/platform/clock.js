/** Every rule reads the time, in milliseconds, from a clock, so that tests can move it. */
export const systemClock = { now: () => Date.now() };

/** A stored instant, which may be null, as replies give it. */
export const isoTime = (ms) => (ms === null ? null : new Date(ms).toISOString());
