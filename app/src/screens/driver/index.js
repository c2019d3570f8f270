export * from '../account';
export * from './offers';
export * from '../invited';
export * from './profile';
export * from '../chat';
