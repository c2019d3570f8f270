import { randomUUID } from 'node:crypto';
import { addressCode } from '../../accounts/codes.js';
import { PASSWORD } from '../../support/people.js';
import { ADMIN, ANYONE, SIGNED_IN } from '../callers.js';

const email = () => `${randomUUID()}@example.com`;
const reason = () => ({ reason: 'A reason' });

/** Whoever is refused a code sends a made-up one. */
const ownCode = async ({ server }, caller) => ({
  email: caller.email,
  code: await addressCode(server, caller, caller.email).catch(() => '000000'),
});

export default [
  [
    'POST /auth/signup',
    ANYONE,
    '',
    () => ({ email: email(), password: PASSWORD, displayName: 'A' }),
  ],
  [
    'POST /auth/login',
    ANYONE,
    '',
    async (scene) => ({ email: (await scene.bystander()).email, password: PASSWORD }),
  ],
  ['POST /auth/code/request', ANYONE, '', () => ({ email: email() })],
  ['POST /auth/code/verify', ANYONE, '', (scene) => scene.mailedCode(email())],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, '', () => ({ kind: 'private' })],
  ['POST /me/email/request', SIGNED_IN, '', () => ({ email: email() })],
  ['POST /me/email/verify', SIGNED_IN, '', ownCode],
  ['GET /admin/users', ADMIN],
  ['POST /admin/users/:userId/suspend', ADMIN, 'bystander', reason],
  ['POST /admin/users/:userId/restore', ADMIN, 'bystander'],
];
