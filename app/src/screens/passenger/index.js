export * from '../account';
export * from '../invited';
export * from './lists';
export * from './request';
