import { ANYONE } from '../callers.js';

export default [
  ['GET /', ANYONE],
  ['GET /app', ANYONE],
  ['GET /app/*', ANYONE],
  ['GET /health', ANYONE],
  ['GET /info', ANYONE],
  ['GET /openapi.json', ANYONE],
];
