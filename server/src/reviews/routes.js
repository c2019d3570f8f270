import { reviewBody, reviewReply } from '#core';
import { route } from '../platform/http.js';
import { addReview } from './addReview.js';
import { eraseReviewsOf } from './reviews.js';

export function registerReviews(app, context) {
  app.post(
    '/quotes/:id/review',
    route({ roles: ['passenger'], body: reviewBody, reply: reviewReply }),
    ({ user, params, body }) => addReview(context, user, params.id, body),
  );
  context.hooks.deleted.push(eraseReviewsOf);
}
