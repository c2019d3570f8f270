import {
  approvalBody,
  areaBody,
  areasBody,
  documentFields,
  documentReply,
  driverProfileBody,
  fileQuery,
  HOUR,
  inLanguage,
  inviteReply,
  MINUTE,
  newVehicleBody,
  ownDriverReply,
  pageOf,
  pageQuery,
  profilePartName,
  publicDriverReply,
  reasonBody,
  refusalBody,
  reviewedDriverReply,
  reviewQueueReply,
  reviewReply,
  vehicleBody,
  vehiclePhotoFields,
  vehicleReply,
  verificationBody,
} from '#core';
import { requireProvedAddress } from '../accounts/index.js';
import {
  acceptUploads,
  eraseDiscardedFiles,
  readUpload,
  STORED_TYPES,
} from '../platform/files/index.js';
import { runHooks } from '../platform/hooks.js';
import { ANYONE, route } from '../platform/http.js';
import { languageOf } from '../platform/languageOf.js';
import { listReviews } from '../reviews/index.js';
import {
  approveDriver,
  refuseDocument,
  rejectDriver,
  submitForReview,
  verifyDocument,
} from './approval.js';
import { addArea, removeArea, setAreas } from './areas.js';
import { addDocument, setDocumentBack } from './documents.js';
import { serveFile } from './files.js';
import {
  addVehicle,
  addVehiclePhoto,
  editVehicle,
  removeVehicle,
  removeVehiclePhoto,
} from './fleet.js';
import { readInvite } from './invites.js';
import { editProfile, setPhoto } from './profile.js';
import { readQueue } from './queue.js';
import { findVisibleDriver } from './records.js';
import { followAccounts } from './accountChanges.js';
import { countReview } from './reputation.js';
import { readOwnProfile, readProfileForReview, readPublicProfile } from './views.js';

const forDriver = (reply, more) => route({ roles: ['driver'], reply, ...more });
const forAdmin = (reply, more) => route({ roles: ['admin'], reply, ...more });

/** Wraps a handler that gives a profile, to name its missing parts in the caller's language. */
const labelled = (handler) => async (request) => {
  const profile = await handler(request);
  const missing = inLanguage(languageOf(request), () =>
    profile.missing.map(({ key }) => ({ key, label: profilePartName(key) })),
  );
  return { ...profile, missing };
};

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

function profileRoutes(app, context) {
  const add = (method, path, body, handler) =>
    app[method](path, forDriver(ownDriverReply, { body }), labelled(handler));

  add('get', '/driver', null, async ({ user }) => {
    await runHooks(context.hooks.profileSeen, context.db, user.id);
    return readOwnProfile(context, context.db, user.id);
  });
  add('patch', '/driver', driverProfileBody, ({ user, body }) =>
    editProfile(context, user.id, body),
  );
  add('put', '/driver/areas', areasBody, ({ user, body }) => setAreas(context, user.id, body));
  add('post', '/driver/areas', areaBody, ({ user, body }) => addArea(context, user.id, body));
  add('delete', '/driver/areas/:placeCode', null, ({ user, params }) =>
    removeArea(context, user.id, params.placeCode),
  );
  add('post', '/driver/submit', null, ({ user }) => {
    requireProvedAddress(context, user);
    return submitForReview(context, user.id);
  });
}

function fleetRoutes(app, context) {
  app.post(
    '/driver/vehicles',
    forDriver(vehicleReply, { body: newVehicleBody }),
    ({ user, body }) => addVehicle(context, user.id, body),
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

  app.post(
    '/driver/photo',
    upload(ownDriverReply),
    labelled(async (request) => {
      const { file } = await readUpload(request);
      return setPhoto(context, request.user.id, file);
    }),
  );
  const photoForm = { fields: vehiclePhotoFields };
  app.post('/driver/vehicles/:id/photos', upload(vehicleReply, photoForm), async (request) => {
    const { file, fields } = await readUpload(request);
    return addVehiclePhoto(context, request.user.id, request.params.id, file, fields.clientKey);
  });
  const documentForm = { fields: documentFields, pdf: true };
  app.post('/driver/documents', upload(documentReply, documentForm), async (request) => {
    const { file, fields } = await readUpload(request);
    return addDocument(context, request.user.id, fields, file);
  });
  app.post('/driver/documents/:id/back', upload(documentReply), async (request) => {
    const { file } = await readUpload(request);
    return setDocumentBack(context, request.user.id, request.params.id, file);
  });
}

function adminRoutes(app, context) {
  app.get(
    '/admin/drivers',
    forAdmin(pageOf(reviewQueueReply), { query: pageQuery }),
    async ({ user, query }) => {
      await runHooks(context.hooks.queueSeen, context.db, user.id);
      return readQueue(context, query);
    },
  );
  app.get(
    '/admin/drivers/:userId',
    forAdmin(reviewedDriverReply),
    labelled(async ({ user, params }) => {
      await runHooks(context.hooks.queueSeen, context.db, user.id, params.userId);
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

export async function registerDrivers(app, context) {
  followAccounts(context);
  eraseDiscardedFiles(context);
  context.hooks.driverReviewed.push((trx, ...review) => countReview(context, trx, ...review));
  publicRoutes(app, context);
  profileRoutes(app, context);
  fleetRoutes(app, context);
  adminRoutes(app, context);
  // A scope of their own keeps multipart bodies, and the plugin's hooks, off every other route.
  await app.register((scope) => uploadRoutes(scope, context));
}
