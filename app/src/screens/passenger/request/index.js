export { DetailsStepScreen } from './DetailsStepScreen';
export { MoreDriversSheet } from './MoreDriversSheet';
export { RecipientsStepScreen } from './RecipientsStepScreen';
export { RouteStepScreen } from './RouteStepScreen';
export { hasReturnTrip } from './tripCopies';
export { useStartRequest } from './useStartRequest';
export { useUnsentDraft } from './useUnsentDraft';
