import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { hasWebApp } from '../../src/platform/webApp.js';
import { logIn } from '../support/people.js';
import { startServer } from '../support/server.js';
import { CALLERS, OK } from './callers.js';
import { createCallers, createScene, pathOf, SECRETS } from './scene.js';
import { ACCESS } from './table.js';

const server = await startServer({ paypal: true });
after(() => server.stop());
const callers = await createCallers(server);

/** Who may ever find each secret in a reply. */
const READERS = {
  passengerPhone: ['passenger', 'driver', 'admin'],
  passengerEmail: ['passenger', 'driver', 'admin'],
  guestName: ['passenger', 'driver'],
  quoteMessage: ['passenger', 'driver'],
  paypalId: ['driver', 'admin'],
};

test('the table lists every route of the server, and no other', () => {
  assert.deepEqual(new Set(ACCESS.map(([route]) => route)), server.routes);
});

for (const [route, statuses, names = '', makeBody] of ACCESS) {
  test(`${route} ${names}`, async () => {
    const [method, pattern] = route.split(' ');
    const scene = createScene(server, callers);
    const path = await pathOf(pattern, names, scene);
    const noPageToServe = ['/', '/app', '/app/*'].includes(pattern) && !hasWebApp();
    const expected = Object.fromEntries(
      CALLERS.map((name, column) => [name, noPageToServe ? 404 : statuses[column]]),
    );

    // The refused go first, so that an owner's success also shows that they changed nothing.
    const actual = {};
    for (const name of CALLERS.toSorted((a, b) => (expected[a] === OK) - (expected[b] === OK))) {
      const caller = callers[name];
      const { status, body } = await caller.call(method, path, await makeBody?.(scene, caller));
      actual[name] = status < 400 ? OK : status;
      for (const [secret, value] of Object.entries(SECRETS)) {
        const shown = String(Buffer.isBuffer(body) ? body : JSON.stringify(body)).includes(value);
        assert.ok(!shown || READERS[secret].includes(name), `${name} was shown the ${secret}`);
      }
      if (status < 400 && ['/auth/logout', '/me/password'].includes(path)) {
        callers[name] = await logIn(server, caller);
      }
    }
    assert.deepEqual(actual, expected);
  });
}
