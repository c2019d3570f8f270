import {
  areaBody,
  areasBody,
  documentFields,
  documentReply,
  driverProfileBody,
  HOUR,
  newVehicleBody,
  ownDriverReply,
  peekQuery,
  vehicleBody,
  vehiclePhotoFields,
  vehicleReply,
} from '#core';
import { requireProvedAddress } from '../accounts/index.js';
import { acceptUploads, readUpload } from '../platform/files/index.js';
import { runHooks } from '../platform/hooks.js';
import { route } from '../platform/http.js';
import { submitForReview } from './approval.js';
import { addArea, removeArea, setAreas } from './areas.js';
import { addDocument, setDocumentBack } from './documents.js';
import {
  addVehicle,
  addVehiclePhoto,
  editVehicle,
  removeVehicle,
  removeVehiclePhoto,
} from './fleet.js';
import { editProfile, setPhoto } from './profile.js';
import { readOwnProfile } from './views.js';
import { labelled } from './labelled.js';

const forDriver = (reply, more) => route({ roles: ['driver'], reply, ...more });

export function profileRoutes(app, context) {
  const add = (method, path, body, handler) =>
    app[method](path, forDriver(ownDriverReply, { body }), labelled(handler));

  app.get(
    '/driver',
    forDriver(ownDriverReply, { query: peekQuery }),
    labelled(async ({ user, query }) => {
      if (!query.peek) await runHooks(context.hooks.profileSeen, context.db, user.id);
      return readOwnProfile(context, context.db, user.id);
    }),
  );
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

export function fleetRoutes(app, context) {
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

export async function uploadRoutes(app, context) {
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
