export { DetailsStepScreen } from './DetailsStepScreen';
export { RecipientsStepScreen } from './RecipientsStepScreen';
export { RouteStepScreen } from './RouteStepScreen';
