export { CompareScreen } from './CompareScreen';
export { RequestPage } from './RequestPage';
export { RequestStatus } from './RequestStatus';
export { useNextTrips } from './useNextTrips';
