import { favouriteReply, pageOf } from '#core';
import { route } from '../platform/http.js';
import {
  addFavourite,
  forgetFavourites,
  listFavourites,
  recount,
  removeFavourite,
} from './favourites.js';

export function registerFavourites(app, context) {
  const roles = ['passenger'];
  app.get('/favourites', route({ roles, reply: pageOf(favouriteReply) }), ({ user }) =>
    listFavourites(context, user.id),
  );
  app.put('/favourites/:driverId', route({ roles, reply: favouriteReply }), ({ user, params }) =>
    addFavourite(context, user.id, params.driverId),
  );
  app.delete('/favourites/:driverId', route({ roles }), ({ user, params }) =>
    removeFavourite(context, user.id, params.driverId),
  );

  for (const moment of ['kindChanged', 'suspended', 'restored', 'deleted']) {
    context.hooks[moment].push(recount);
  }
  context.hooks.deleted.push(forgetFavourites);
}
