export { registerTrips } from './routes.js';
