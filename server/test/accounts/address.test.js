import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '#core';
import { createClient, eventually } from '../support/client.js';
import { createDriver, createPassenger, logIn, sendRequest } from '../support/people.js';
import { startServer } from '../support/server.js';
import { mailServer } from '../support/smtp.js';
import { addressCode, codeIn, mailAfter, mailedCode, signInByCode, verify } from './codes.js';

const server = await startServer();
after(() => server.stop());

const prove = async (person, email) =>
  person.post('/me/email/verify', { email, code: await addressCode(server, person, email) });
const subjectsFor = async (email) =>
  (await server.mails()).filter(({ to }) => to === email).map(({ subject }) => subject);
const WRONG_CODE = { status: 400, code: 'wrong_code' };

test('proving an address keeps the password and the token, also through a later code', async () => {
  const person = await createPassenger(server);
  assert.equal(person.emailProved, false);
  assert.equal((await prove(person, person.email)).emailProved, true);

  assert.equal((await signInByCode(server, person.email)).passwordCleared, undefined);
  assert.equal((await person.get('/me')).emailProved, true);
  assert.equal((await logIn(server, person)).id, person.id);
});

test('once a mistyped address is corrected, its owner gets no mail and another account', async () => {
  const person = await createPassenger(server, { email: 'tpyo@example.com' });
  assert.equal((await prove(person, 'typo@example.com')).email, 'typo@example.com');

  assert.deepEqual(await subjectsFor('tpyo@example.com'), []);
  assert.notEqual((await signInByCode(server, 'tpyo@example.com')).user.id, person.id);
  assert.equal((await logIn(server, { ...person, email: 'typo@example.com' })).id, person.id);
});

test('a proved address is told of a move', async () => {
  const person = await createPassenger(server);
  await prove(person, person.email);
  await prove(person, 'moved@example.com');
  assert.ok(
    (await subjectsFor(person.email)).includes(
      'Your Private Driver account has a new e-mail address',
    ),
  );
});

test('the address of another account gets a code like any, and is then refused', async () => {
  const [person, other] = await Promise.all([createPassenger(server), createPassenger(server)]);
  await assert.rejects(prove(person, other.email), { status: 409, code: 'email_taken' });
  for (const { get, email } of [person, other]) {
    const me = await get('/me');
    assert.deepEqual([me.email, me.emailProved], [email, false]);
  }
});

test('a code is good for one person, one address and one purpose', async () => {
  const [person, other] = await Promise.all([createPassenger(server), createPassenger(server)]);
  const email = 'one@example.com';
  const body = { email, code: await addressCode(server, person, email) };
  await assert.rejects(other.post('/me/email/verify', body), WRONG_CODE);
  await assert.rejects(
    person.post('/me/email/verify', { ...body, email: person.email }),
    WRONG_CODE,
  );
  await assert.rejects(verify(server, email, body.code), { status: 401 });
  await person.post('/me/email/verify', body);
  await assert.rejects(person.post('/me/email/verify', body), WRONG_CODE);

  const signIn = { email: other.email, code: await mailedCode(server, other.email) };
  await assert.rejects(other.post('/me/email/verify', signIn), WRONG_CODE);
});

test('a code dies after five wrong tries, or ten minutes', async () => {
  const { email, ...person } = await createPassenger(server);
  const attempt = (code) =>
    assert.rejects(person.post('/me/email/verify', { email, code }), WRONG_CODE);
  const code = await addressCode(server, person, email);
  for (let tries = 0; tries < 5; tries++) await attempt(code === '000000' ? '000001' : '000000');
  await attempt(code);

  const late = await addressCode(server, person, email);
  server.clock.advance(10 * MINUTE);
  await attempt(late);
});

test('an account takes the language of its sign-up, and codes follow it', async () => {
  const italian = createClient(server).speaking('it-IT,it;q=0.9');
  const email = 'nuovo@example.com';
  const first = await mailAfter(server, () => italian.post('/auth/code/request', { email }));
  assert.equal(first.subject, 'Il tuo codice di accesso a Private Driver');
  const { user } = await italian.post('/auth/code/verify', { email, code: codeIn(first) });
  assert.equal(user.locale, 'it');

  const ask = () => createClient(server).post('/auth/code/request', { email });
  assert.equal((await mailAfter(server, ask)).subject, first.subject);
  const body = { email: 'altro@example.com', password: 'long enough', displayName: 'Altro' };
  assert.equal((await italian.post('/auth/signup', body)).user.locale, 'it');
});

test('only with a mail server does a request or a profile need a proved address', async (t) => {
  assert.equal((await createClient(server).get('/info')).mail, false);
  const inbox = await mailServer(t);
  const mailing = await startServer({ settings: inbox.settings });
  t.after(() => mailing.stop());
  assert.equal((await createClient(mailing).get('/info')).mail, true);

  const refusal = { status: 409, code: 'address_unproved' };
  await assert.rejects(createDriver(mailing, { proved: false }), refusal);
  await createDriver(mailing);
  const { email, ...passenger } = await createPassenger(mailing, { proved: false });
  await assert.rejects(sendRequest(passenger), refusal);

  await passenger.post('/me/email/request', { email });
  const mail = await eventually(() => inbox.mails.find(({ to }) => to.text === email));
  await passenger.post('/me/email/verify', { email, code: codeIn(mail) });
  assert.equal((await sendRequest(passenger)).recipientCount, 1);
});
