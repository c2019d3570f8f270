export * from '../account';
