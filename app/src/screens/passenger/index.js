export * from '../account';
export * from '../invited';
export * from './drivers';
export * from './lists';
export * from './quotes';
export * from './request';
export * from '../chat';
export { PaymentScreen, RateScreen } from './booking';
