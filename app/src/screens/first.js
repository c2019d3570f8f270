// The screens that the app opens with. What they import is in the first download, so they keep
// clear of zod, the form library and the phone numbering plans.
export { OffersScreen } from './driver/offers/OffersScreen';
export { WelcomeScreen } from './entrance/WelcomeScreen';
export { HomeScreen } from './passenger/lists/HomeScreen';
