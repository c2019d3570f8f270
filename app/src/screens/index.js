// All that loads after the first screen, through later.js.
export * from './account';
export * from './admin';
export * from './chat';
export * from './driver/offers';
export * from './driver/profile';
export * from './entrance';
export * from './invited';
export * from './passenger/booking';
export * from './passenger/drivers';
export * from './passenger/lists';
export * from './passenger/quotes';
export * from './passenger/request';
