export * from '../account';
export * from './lists';
export * from '../invited';
