import { readdir } from 'node:fs/promises';
import { PASSWORD } from '../support/people.js';
import { CALLERS, SIGNED_IN } from './callers.js';

const FOLDER = new URL('routes/', import.meta.url);
const modules = await Promise.all(
  (await readdir(FOLDER)).map((file) => import(new URL(file, FOLDER))),
);

/**
 * `[route, statuses, names, body]`. `names` are the things of the scene that fill the path's
 * parameters, or else its `token`, and `body(scene, caller)` makes what is sent.
 */
export const ACCESS = [
  ...modules.flatMap((module) => module.default),

  // These end the caller's token, and the last their account, but for the only administrator.
  ['POST /auth/logout', SIGNED_IN],
  ['PUT /me/password', SIGNED_IN, '', () => ({ currentPassword: PASSWORD, password: PASSWORD })],
  ['DELETE /me', SIGNED_IN.with(CALLERS.indexOf('admin'), 409)],
];
