export { DetailsStepScreen } from './DetailsStepScreen';
export { DuplicateWarning } from './DuplicateWarning';
export { MoreDriversSheet } from './MoreDriversSheet';
export { RecipientsStepScreen } from './RecipientsStepScreen';
export { RouteStepScreen } from './RouteStepScreen';
export { useUnsentDraft } from './useUnsentDraft';
export * from './first';
