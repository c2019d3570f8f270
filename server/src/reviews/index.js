export { addReview } from './addReview.js';
export { listReviews, ratingSpreadOf, reviewOf } from './reviews.js';
export { registerReviews } from './routes.js';
