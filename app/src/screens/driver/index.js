export * from '../account';
export * from './offers';
