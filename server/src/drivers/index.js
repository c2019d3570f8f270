export { approveDriver, submitForReview } from './approval.js';
export { addDocument } from './documents.js';
export { addVehicle, addVehiclePhoto } from './fleet.js';
export { editProfile, setAreas, setPhoto } from './profile.js';
export { shiftRecommendations } from './recommendations.js';
export { findVisibleDriver, selectDrivers } from './records.js';
export { registerDrivers } from './routes.js';
export { readOwnProfile, showCard } from './views.js';
