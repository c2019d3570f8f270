export { useStartRequest as useRepeatTrip } from './useStartRequest';
