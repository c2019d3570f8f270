import {
  codeRequestBody,
  codeVerifyBody,
  logInBody,
  MINUTE,
  passwordBody,
  profileBody,
  sessionReply,
  signUpBody,
  userReply,
} from '#core';
import { notSignedIn } from '../platform/errors.js';
import { ANYONE, route, SIGNED_IN } from '../platform/http.js';
import { languageOf } from '../platform/languageOf.js';
import { requestAddressCode, verifyAddress } from './address.js';
import { forgetExpiredCodes } from './codes.js';
import { requestCode, verifyCode } from './codeSignIn.js';
import { wordDeletedNames } from './deletedNames.js';
import { registerManagement } from './management.js';
import { changePassword, logIn, signUp } from './passwords.js';
import { editProfile } from './profile.js';
import { endLapsedSessions, endSession } from './sessions.js';
import { showUser, userById } from './users.js';

// For each route and network address: far more than a hotel's desks, which share one, ever need.
const limit = { max: 300, window: 5 * MINUTE };

export function registerAccounts(app, context) {
  for (const [path, body, reply, action] of [
    ['/auth/signup', signUpBody, sessionReply, signUp],
    ['/auth/login', logInBody, sessionReply, logIn],
    ['/auth/code/request', codeRequestBody, undefined, requestCode],
    ['/auth/code/verify', codeVerifyBody, sessionReply, verifyCode],
  ]) {
    app.post(path, route({ roles: ANYONE, body, reply, limit }), (request) =>
      action(context, request.body, languageOf(request)),
    );
  }

  const roles = SIGNED_IN;
  app.post('/auth/logout', route({ roles }), ({ user }) => endSession(context, user));
  app.get('/me', route({ roles, reply: userReply }), async ({ user }) =>
    showUser(await userById(context.db, user.id).executeTakeFirstOrThrow(notSignedIn)),
  );
  app.patch('/me', route({ roles, body: profileBody, reply: userReply }), ({ user, body }) =>
    editProfile(context, user, body),
  );
  app.put(
    '/me/password',
    route({ roles, body: passwordBody, reply: sessionReply, limit }),
    ({ user, body }) => changePassword(context, user, body),
  );
  app.post('/me/email/request', route({ roles, body: codeRequestBody, limit }), (request) =>
    requestAddressCode(context, request.user, request.body, languageOf(request)),
  );
  app.post(
    '/me/email/verify',
    route({ roles, body: codeVerifyBody, reply: userReply, limit }),
    ({ user, body }) => verifyAddress(context, user, body),
  );
  registerManagement(app, context);
  app.addHook('onSend', wordDeletedNames);

  context.jobs.hourly('forget expired codes', () => forgetExpiredCodes(context));
  context.jobs.hourly('end unused tokens', () => endLapsedSessions(context));
}
