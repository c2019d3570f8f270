import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../support/people.js';
import { ADMIN, ANYONE, SIGNED_IN } from '../callers.js';

const email = () => `${randomUUID()}@example.com`;
const reason = () => ({ reason: 'A reason' });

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
  ['GET /admin/users', ADMIN],
  ['POST /admin/users/:userId/suspend', ADMIN, 'bystander', reason],
  ['POST /admin/users/:userId/restore', ADMIN, 'bystander'],
];
