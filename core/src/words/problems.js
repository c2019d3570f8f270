import { phrase } from '../language.js';

const PROBLEMS = {
  no_start: phrase('Choose where the trip starts'),
  starts_abroad: phrase('A time-based service must start in Italy'),
  no_end: phrase('Choose where the trip ends'),
  all_abroad: phrase('One end of the trip must be in Italy'),
  same_place: phrase('Both ends are the same place. Add a different street or hotel to each'),
  too_soon: phrase('Choose a time at least 1 hour ahead'),
  too_far: phrase('Choose a date within the next two years'),
};

/** Why a trip cannot be sent, from a `{code, values}` of the rules in `trip.js` and `time.js`. */
export const problemWords = ({ code, values }) => PROBLEMS[code](values);
