export { DriverReviewScreen } from './DriverReviewScreen';
export { ReviewQueueScreen } from './ReviewQueueScreen';
export { UsersScreen } from './UsersScreen';
