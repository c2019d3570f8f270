import { pageOf, savedPlaceBody, savedPlaceReply } from '#core';
import { route } from '../platform/http.js';
import { forgetSavedPlaces, listSavedPlaces, removeSavedPlace, savePlace } from './savedPlaces.js';

export function registerSavedPlaces(app, context) {
  const roles = ['passenger'];
  app.get('/saved-places', route({ roles, reply: pageOf(savedPlaceReply) }), ({ user }) =>
    listSavedPlaces(context, user.id),
  );
  app.put(
    '/saved-places/:id',
    route({ roles, body: savedPlaceBody, reply: savedPlaceReply }),
    ({ user, params, body }) => savePlace(context, user.id, { ...body, id: params.id }),
  );
  app.delete('/saved-places/:id', route({ roles }), ({ user, params }) =>
    removeSavedPlace(context, user.id, params.id),
  );

  context.hooks.deleted.push(forgetSavedPlaces);
}
