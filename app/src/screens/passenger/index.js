export * from '../account';
export * from '../invited';
export * from './lists';
export * from './request';
export * from '../chat';
export { PaymentScreen, RateScreen } from './booking';
