export * from './contracts/index.js';
export * from './lifecycle/index.js';
export * from './limits.js';
export * from './money.js';
export * from './papers.js';
export * from './places/index.js';
export * from './time.js';
export * from './trip.js';
