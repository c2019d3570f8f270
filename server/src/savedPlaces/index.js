export { registerSavedPlaces } from './routes.js';
