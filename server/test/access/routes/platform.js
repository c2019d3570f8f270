import { ANYONE, CALLERS } from '../callers.js';

const WITHOUT_THE_KEY = CALLERS.map(() => 404);

export default [
  ['GET /', ANYONE],
  ['GET /app', ANYONE],
  ['GET /app/*', ANYONE],
  ['GET /health', ANYONE],
  ['GET /info', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['GET /unsubscribe/:key', WITHOUT_THE_KEY],
  ['POST /unsubscribe/:key', WITHOUT_THE_KEY],
];
