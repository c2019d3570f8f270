import { pageOf, pageQuery, reviewBody, reviewReply } from '#core';
import { notFound } from '../platform/errors.js';
import { route } from '../platform/http.js';
import { addReview } from './addReview.js';
import { listReviews } from './reviews.js';

async function maySeeReviews(db, user, driverId) {
  const profile = await db
    .selectFrom('driverProfiles')
    .select('status')
    .where('userId', '=', driverId)
    .executeTakeFirst();
  if (!profile) return false;
  if (user.role === 'passenger') return profile.status === 'approved';
  return user.role === 'admin' || user.id === driverId;
}

export function registerReviews(app, context) {
  const { db } = context;
  app.post(
    '/quotes/:id/review',
    route({ roles: ['passenger'], body: reviewBody, reply: reviewReply }),
    ({ user, params, body }) => addReview(context, user, params.id, body),
  );
  app.get(
    '/drivers/:userId/reviews',
    route({ query: pageQuery, reply: pageOf(reviewReply) }),
    async ({ user, params: { userId }, query }) => {
      if (!(await maySeeReviews(db, user, userId))) throw notFound('driver');
      return listReviews(db, userId, query.cursor);
    },
  );
}
