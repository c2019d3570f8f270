import {
  approvalBody,
  areasBody,
  documentFields,
  documentReply,
  driverProfileBody,
  fileQuery,
  HOUR,
  inviteReply,
  MINUTE,
  ownDriverReply,
  pageOf,
  pageQuery,
  publicDriverReply,
  reasonBody,
  reviewQueueReply,
  reviewReply,
  vehicleBody,
  vehicleReply,
} from '#core';
import { acceptUploads, readUpload, STORED_TYPES } from '../platform/files/index.js';
import { ANYONE, route } from '../platform/http.js';
import { listReviews } from '../reviews/index.js';
import { approveDriver, rejectDriver, submitForReview, verifyDocument } from './approval.js';
import { addDocument } from './documents.js';
import { serveFile } from './files.js';
import {
  addVehicle,
  addVehiclePhoto,
  editVehicle,
  removeVehicle,
  removeVehiclePhoto,
} from './fleet.js';
import { readInvite } from './invites.js';
import { editProfile, setAreas, setPhoto } from './profile.js';
import { readQueue } from './queue.js';
import { findVisibleDriver } from './records.js';
import { followAccounts } from './accountChanges.js';
import { readOwnProfile, readPublicProfile } from './views.js';

const forDriver = (reply, more) => route({ roles: ['driver'], reply, ...more });
const forAdmin = (reply, more) => route({ roles: ['admin'], reply, ...more });

function publicRoutes(app, context) {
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

function ownRoutes(app, context) {
  app.get('/driver', forDriver(ownDriverReply), ({ user }) =>
    readOwnProfile(context, context.db, user.id),
  );
  app.patch('/driver', forDriver(ownDriverReply, { body: driverProfileBody }), ({ user, body }) =>
    editProfile(context, user.id, body),
  );
  app.put('/driver/areas', forDriver(ownDriverReply, { body: areasBody }), ({ user, body }) =>
    setAreas(context, user.id, body),
  );
  app.post('/driver/submit', forDriver(ownDriverReply), ({ user }) =>
    submitForReview(context, user.id),
  );
  app.post('/driver/vehicles', forDriver(vehicleReply, { body: vehicleBody }), ({ user, body }) =>
    addVehicle(context, user.id, body),
  );
  app.patch(
    '/driver/vehicles/:id',
    forDriver(vehicleReply, { body: vehicleBody.partial() }),
    ({ user, params, body }) => editVehicle(context, user.id, params.id, body),
  );
  app.delete('/driver/vehicles/:id', forDriver(), ({ user, params }) =>
    removeVehicle(context, user.id, params.id),
  );
  app.delete('/driver/vehicles/:id/photos/:fileId', forDriver(vehicleReply), ({ user, params }) =>
    removeVehiclePhoto(context, user.id, params.id, params.fileId),
  );
}

async function uploadRoutes(app, context) {
  await acceptUploads(app);
  const upload = (reply, form = {}) =>
    forDriver(reply, { upload: form, limit: { max: 300, window: HOUR } });

  app.post('/driver/photo', upload(ownDriverReply), async (request) => {
    const { file } = await readUpload(request);
    return setPhoto(context, request.user.id, file);
  });
  app.post('/driver/vehicles/:id/photos', upload(vehicleReply), async (request) => {
    const { file } = await readUpload(request);
    return addVehiclePhoto(context, request.user.id, request.params.id, file);
  });
  const documentForm = { fields: documentFields, pdf: true };
  app.post('/driver/documents', upload(documentReply, documentForm), async (request) => {
    const { file, fields } = await readUpload(request);
    return addDocument(context, request.user.id, fields, file);
  });
}

function adminRoutes(app, context) {
  app.get('/admin/drivers', forAdmin(pageOf(reviewQueueReply), { query: pageQuery }), ({ query }) =>
    readQueue(context, query),
  );
  app.get('/admin/drivers/:userId', forAdmin(ownDriverReply), ({ params }) =>
    readOwnProfile(context, context.db, params.userId),
  );
  app.post(
    '/admin/drivers/:userId/approve',
    forAdmin(ownDriverReply, { body: approvalBody }),
    ({ params, body }) => approveDriver(context, params.userId, body.documentIds),
  );
  app.post(
    '/admin/drivers/:userId/reject',
    forAdmin(ownDriverReply, { body: reasonBody }),
    ({ params, body }) => rejectDriver(context, params.userId, body),
  );
  app.post('/admin/documents/:id/verify', forAdmin(documentReply), ({ params }) =>
    verifyDocument(context, params.id),
  );
}

export async function registerDrivers(app, context) {
  followAccounts(context);
  publicRoutes(app, context);
  ownRoutes(app, context);
  adminRoutes(app, context);
  // A scope of their own keeps multipart bodies, and the plugin's hooks, off every other route.
  await app.register((scope) => uploadRoutes(scope, context));
}
