export { shiftRecommendations } from './recommendations.js';
export { findVisibleDriver, selectDrivers } from './records.js';
export { registerDrivers } from './routes.js';
export { showCard } from './views.js';
