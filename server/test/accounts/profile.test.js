import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPassenger, logIn } from '../support/people.js';
import { startServer } from '../support/server.js';
import { signInByCode } from './codes.js';

const server = await startServer();
after(() => server.stop());

test('the language and the mail switch change alone, and stay through other edits', async () => {
  const person = await createPassenger(server);
  assert.deepEqual([person.locale, person.mailNotices], ['en', true]);
  await person.patch('/me', { locale: 'it' });
  await person.patch('/me', { mailNotices: false });
  const { locale, mailNotices, phone } = await person.patch('/me', { displayName: 'Anna' });
  assert.deepEqual([locale, mailNotices, phone], ['it', false, person.phone]);
  await assert.rejects(person.speaking('it').patch('/me', { locale: 'de' }), {
    fields: { locale: 'Scegli una delle lingue dell’app' },
  });
});

test('an address with an accent is the same account as its punycode, and gets its codes', async () => {
  const email = 'b&b@hotel-südtirol.example.com';
  const person = await createPassenger(server, { email });
  assert.equal(person.email, 'b&b@xn--hotel-sdtirol-2ob.example.com');
  assert.equal((await logIn(server, person)).id, person.id);
  assert.equal((await signInByCode(server, email)).user.id, person.id);
});

test('accounts are found by the spellings of a plain keyboard', async () => {
  const admin = await server.admin();
  const spellings = {
    'Søren Kierk': ['Soren', 'søren'],
    'Łukasz Nowak': ['Lukasz'],
    'Ann O’Brien': ['OBrien', "O'Brien", 'brien'],
  };
  for (const [displayName, typed] of Object.entries(spellings)) {
    await createPassenger(server, { displayName });
    for (const q of typed) {
      const { items } = await admin.get(`/admin/users?${new URLSearchParams({ q })}`);
      assert.deepEqual(
        items.map((user) => user.displayName),
        [displayName],
        q,
      );
    }
  }
});
