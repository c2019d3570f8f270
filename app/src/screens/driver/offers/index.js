export { OfferPanel } from './OfferPanel';
export { OfferScreen } from './OfferScreen';
