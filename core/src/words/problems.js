import { say } from '../language.js';

const PROBLEMS = {
  no_start: () => say('Choose where the trip starts'),
  starts_abroad: () => say('A time-based service must start in Italy'),
  no_end: () => say('Choose where the trip ends'),
  all_abroad: () => say('One end of the trip must be in Italy'),
  same_place: () => say('Both ends are the same place. Add a different street or hotel to each'),
  no_stop: (values) => say('Choose a place for stop {stop}, or remove it', values),
  same_stop: (values) =>
    say('Stop {stop} is the same as the place next to it. Add a different street or hotel', values),
  too_soon: () => say('Choose a time at least 1 hour ahead'),
  too_far: () => say('Choose a date within the next two years'),
  return_too_soon: () => say('Choose a return after the outward trip'),
  return_too_far: (values) => say('Choose a return within {days} days of the outward trip', values),
  too_many_child_seats: () => say('Choose no more child seats than passengers'),
};

/** Why a trip cannot be sent, from a `{code, values}` of the rules in `trip.js` and `time.js`. */
export const problemWords = ({ code, values }) => PROBLEMS[code](values);
