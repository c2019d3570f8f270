export { OffersScreen } from './OffersScreen';
export { OfferScreen } from './OfferScreen';
