export { listReviews, ratingSpreadOf, reviewOf } from './reviews.js';
export { registerReviews } from './routes.js';
