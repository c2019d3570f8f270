import { BOTH_PARTIES } from '../callers.js';

const thread = 'request driver';

export default [
  ['GET /requests/:id/threads/:driverId', BOTH_PARTIES, thread],
  ['POST /requests/:id/threads/:driverId/read', BOTH_PARTIES, thread],
  ['GET /requests/:id/messages/:driverId', BOTH_PARTIES, thread],
];
