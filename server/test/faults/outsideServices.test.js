import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, connect } from 'node:net';
import { pipeline } from 'node:stream';
import test from 'node:test';
import { startPaypalStandIn } from '../../src/demo/paypal/index.js';
import { createClient, eventually } from '../support/client.js';
import { installation } from '../support/installation.js';
import { bookWithPayNow } from '../support/payments.js';
import { createPassenger, logIn, PASSWORD } from '../support/people.js';
import { mailServer } from '../support/smtp.js';
import { refused } from '../support/suite.js';

function assertNoneLogged({ output }, secrets) {
  // These numbers could hold the six digits of a code by chance.
  const log = output.replace(/"(pid|time)":\d+/g, '');
  for (const secret of secrets) assert.ok(!log.includes(secret), `${secret} is in the log`);
}

const MAIL_FAULTS = {
  absent: { begin: (inbox) => inbox.close(), end: (inbox) => inbox.open(), cause: /ECONNREFUSED/ },
  silent: {
    begin: (inbox) => (inbox.fault = 'silent'),
    end: (inbox) => (inbox.fault = null),
    cause: /Greeting never received/,
  },
};

for (const [name, { begin, end, cause }] of Object.entries(MAIL_FAULTS)) {
  test(`a mail server that is ${name} holds up no call, and gets the mail once it is back`, async (t) => {
    const inbox = await mailServer(t);
    const SMTP_URL = `${inbox.settings.SMTP_URL}?greetingTimeout=1500`;
    const server = await (await installation(t, { SMTP_URL })).serve();
    const passenger = await createPassenger(server, { proved: false });
    const { email } = passenger;

    await begin(inbox);
    await createClient(server).post('/auth/code/request', { email });
    await eventually(() => /Could not send a mail/.test(server.process.output));
    assert.match(server.process.output, cause);
    await end(inbox);

    const [code] = /\d{6}/.exec((await eventually(() => inbox.mails[0])).text);
    await refused(logIn(server, { email, password: 'a mistyped password' }), 401);
    const { token } = await createClient(server).post('/auth/code/verify', { email, code });
    await assert.rejects(passenger.connect());
    assert.equal(await server.process.end('SIGTERM'), 0);
    assert.deepEqual(inbox.recipients(), [email]);

    const secrets = [code, token, passenger.token, PASSWORD, 'mistyped', inbox.password];
    assertNoneLogged(server.process, secrets);
  });
}

/** A port that passes connections on to `url` while it is open. */
async function gateTo(t, url) {
  const { hostname, port } = new URL(url);
  const gate = createServer((caller) =>
    pipeline(caller, connect(port, hostname), caller, () => {}),
  );
  await once(gate.listen(0, '127.0.0.1'), 'listening');
  const own = gate.address().port;
  await once(gate.close(), 'close');
  t.after(() => gate.close());
  return {
    url: `http://127.0.0.1:${own}`,
    open: () => once(gate.listen(own, '127.0.0.1'), 'listening'),
  };
}

test('with PayPal absent, then silent, the booking holds and paying works once it is back', async (t) => {
  const paypal = await startPaypalStandIn();
  t.after(paypal.stop);
  const gate = await gateTo(t, paypal.settings.PAYPAL_BASE_URL);
  const settings = { ...paypal.settings, PAYPAL_BASE_URL: gate.url, PAYPAL_TIMEOUT_MS: 3000 };
  const server = Object.assign(await (await installation(t, settings)).serve(), { paypal });
  const trip = await bookWithPayNow(server);

  await refused(trip.order(), 503, 'paypal_unavailable', /PayPal is not answering/);
  await gate.open();
  paypal.faults.create = 'silent';
  await refused(trip.order(), 503, 'paypal_unavailable');
  const { status, payment } = await trip.passenger.get(`/requests/${trip.request.id}`);
  assert.deepEqual([status, payment.status], ['booked', 'pending']);

  delete paypal.faults.create;
  assert.equal(await trip.capture(await trip.approvedOrder()), 'paid');
  assert.match(server.process.output, /PayPal/);
  const credentials = paypal.calls.map(({ headers }) => headers.authorization.split(' ')[1]);
  assertNoneLogged(server.process, [settings.PAYPAL_CLIENT_SECRET, ...credentials]);
});
