export * from '../account';
export * from './lists';
