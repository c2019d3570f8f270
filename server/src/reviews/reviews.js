import { isoTime } from '../platform/clock.js';
import { readPage } from '../platform/paging.js';

const withNames = (executor) =>
  executor
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.passengerId')
    .selectAll('reviews')
    .select('users.displayName as passengerName');

const showReview = ({ seq, createdAt, ...review }) => ({
  ...review,
  createdAt: isoTime(createdAt),
});

/** The `reviewReply` of a booked quote, or null. */
export async function reviewOf(executor, quoteId) {
  const review = await withNames(executor).where('quoteId', '=', quoteId).executeTakeFirst();
  return review ? showReview(review) : null;
}

/** One page of a driver's reviews, newest first. */
export async function listReviews(executor, driverId, cursor) {
  const query = withNames(executor).where('driverId', '=', driverId);
  const { rows, nextCursor } = await readPage(query, { cursor, keys: { 'reviews.seq': 'number' } });
  return { items: rows.map(showReview), nextCursor };
}

/** How many of a driver's reviews have one star, two stars, and so on. */
export async function ratingSpreadOf(executor, driverId) {
  const counts = await executor
    .selectFrom('reviews')
    .select(({ fn }) => ['stars', fn.countAll().as('count')])
    .where('driverId', '=', driverId)
    .groupBy('stars')
    .execute();
  const spread = [0, 0, 0, 0, 0];
  for (const { stars, count } of counts) spread[stars - 1] = count;
  return spread;
}

/** Erases the words by or about someone who is being deleted. The stars stay in the average. */
export const eraseReviewsOf = (trx, { id, role }) =>
  trx
    .updateTable('reviews')
    .set({ text: '' })
    .where(role === 'driver' ? 'driverId' : 'passengerId', '=', id)
    .execute();
