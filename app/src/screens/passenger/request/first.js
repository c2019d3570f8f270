export { useNextTrips } from './useNextTrips';
export { useStartRequest } from './useStartRequest';
