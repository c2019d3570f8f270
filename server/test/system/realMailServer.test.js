import assert from 'node:assert/strict';
import test from 'node:test';
import { createClient, eventually } from '../support/client.js';
import { eximServer } from '../support/exim.js';
import { installation } from '../support/installation.js';

test('a code goes through Exim under TLS and signs in, and a 550 is not tried again', async (t) => {
  const exim = await eximServer(t);
  const { run, serve } = await installation(t, exim.settings);
  const server = await serve();
  const visitor = createClient(server);
  const email = 'reader@example.com';
  await visitor.post('/auth/code/request', { email: 'unknown@example.com' });
  await visitor.post('/auth/code/request', { email });

  const mail = await eventually(async () => (await exim.mails())[0]);
  // Exim's name for a mail that came under TLS from a sender who had signed in.
  assert.match(mail.headers.get('received'), /with esmtpsa/);
  const { user } = await visitor.post('/auth/code/verify', {
    email,
    code: /\d{6}/.exec(mail.text)[0],
  });
  assert.equal(user.email, email);

  await eventually(() => /550.*Gave up on a mail that was refused/.test(server.process.output));
  assert.doesNotMatch(server.process.output, /will try again/);

  const [good, untrusted, mistyped] = [
    {},
    { NODE_EXTRA_CA_CERTS: undefined },
    { SMTP_URL: exim.settings.SMTP_URL.replace(exim.password, 'mistyped') },
  ].map((settings) => run(['check'], { PUBLIC_URL: server.url, ...settings }));
  assert.deepEqual([await good.status, await untrusted.status, await mistyped.status], [0, 1, 1]);
  assert.match(good.output, /ok +Mail .*accepts the password under TLS/);
  assert.match(untrusted.output, /FAILED +Mail .*certificate that is not trusted/);
  assert.match(mistyped.output, /FAILED +Mail .*refuses the user name or password/);
});
