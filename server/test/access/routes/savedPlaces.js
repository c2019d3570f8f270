import { POSITANO } from '../../support/people.js';
import { PASSENGERS } from '../callers.js';

// The id is the caller's own choice, so any will do, and it names a different place for each passenger.
export default [
  ['GET /saved-places', PASSENGERS],
  ['PUT /saved-places/:id', PASSENGERS, 'driver', () => ({ name: 'My hotel', placeId: POSITANO })],
  ['DELETE /saved-places/:id', PASSENGERS, 'driver'],
];
