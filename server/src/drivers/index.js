export { approveDriver, submitForReview } from './approval.js';
export { setAreas } from './areas.js';
export { addDocument } from './documents.js';
export { addVehicle, addVehiclePhoto, editVehicle } from './fleet.js';
export { editProfile, setPhoto } from './profile.js';
export { shiftRecommendations } from './reputation.js';
export { findVisibleDriver, selectDrivers } from './records.js';
export { registerDrivers } from './routes.js';
export { readOwnProfile, showCard } from './views.js';
