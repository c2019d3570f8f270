import {
  approvalBody,
  documentReply,
  pageOf,
  pageQuery,
  peekQuery,
  reasonBody,
  refusalBody,
  reviewedDriverReply,
  reviewQueueReply,
  verificationBody,
} from '#core';
import { runHooks } from '../platform/hooks.js';
import { route } from '../platform/http.js';
import { approveDriver, refuseDocument, rejectDriver, verifyDocument } from './approval.js';
import { readQueue } from './queue.js';
import { readProfileForReview } from './views.js';
import { labelled } from './labelled.js';

const forAdmin = (reply, more) => route({ roles: ['admin'], reply, ...more });

export function adminRoutes(app, context) {
  app.get(
    '/admin/drivers',
    forAdmin(pageOf(reviewQueueReply), { query: pageQuery.extend(peekQuery.shape) }),
    async ({ user, query }) => {
      if (!query.peek) await runHooks(context.hooks.queueSeen, context.db, user.id);
      return readQueue(context, query);
    },
  );
  app.get(
    '/admin/drivers/:userId',
    forAdmin(reviewedDriverReply, { query: peekQuery }),
    labelled(async ({ user, params, query }) => {
      if (!query.peek) await runHooks(context.hooks.queueSeen, context.db, user.id, params.userId);
      return readProfileForReview(context, context.db, params.userId);
    }),
  );
  app.post(
    '/admin/drivers/:userId/approve',
    forAdmin(reviewedDriverReply, { body: approvalBody }),
    labelled(({ params, body }) => approveDriver(context, params.userId, body)),
  );
  app.post(
    '/admin/drivers/:userId/reject',
    forAdmin(reviewedDriverReply, { body: reasonBody }),
    labelled(({ params, body }) => rejectDriver(context, params.userId, body)),
  );
  app.post(
    '/admin/documents/:id/verify',
    forAdmin(documentReply, { body: verificationBody }),
    ({ params, body }) => verifyDocument(context, params.id, body),
  );
  app.post(
    '/admin/documents/:id/refuse',
    forAdmin(documentReply, { body: refusalBody }),
    ({ params, body }) => refuseDocument(context, params.id, body),
  );
}
