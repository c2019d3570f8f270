export { closeTripsOf, eraseTripTextOf, isVehicleInUse } from './leaving.js';
export { registerTrips } from './routes.js';
