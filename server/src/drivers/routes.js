import { eraseDiscardedFiles } from '../platform/files/index.js';
import { followAccounts } from './accountChanges.js';
import { countReview } from './reputation.js';
import { publicRoutes } from './publicRoutes.js';
import { fleetRoutes, profileRoutes, uploadRoutes } from './ownRoutes.js';
import { adminRoutes } from './adminRoutes.js';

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
