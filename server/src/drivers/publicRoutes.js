import {
  fileQuery,
  inviteReply,
  MINUTE,
  pageOf,
  pageQuery,
  publicDriverReply,
  reviewReply,
} from '#core';
import { STORED_TYPES } from '../platform/files/index.js';
import { ANYONE, route } from '../platform/http.js';
import { listReviews } from '../reviews/index.js';
import { serveFile } from './files.js';
import { readInvite } from './invites.js';
import { findVisibleDriver } from './records.js';
import { readPublicProfile } from './views.js';

export function publicRoutes(app, context) {
  app.get('/drivers/:userId', route({ reply: publicDriverReply }), ({ user, params }) =>
    readPublicProfile(context, user, params.userId),
  );
  app.get(
    '/drivers/:userId/reviews',
    route({ query: pageQuery, reply: pageOf(reviewReply) }),
    async ({ user, params, query }) => {
      await findVisibleDriver(context.db, user, params.userId);
      return listReviews(context.db, params.userId, query.cursor);
    },
  );
  app.get('/files/:id', route({ query: fileQuery, produces: STORED_TYPES }), (request, reply) =>
    serveFile(context, request, reply),
  );
  app.get(
    '/invites/:code',
    route({ roles: ANYONE, reply: inviteReply, limit: { max: 300, window: 5 * MINUTE } }),
    ({ params }) => readInvite(context, params.code),
  );
}
