import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOUR, italianInstants } from '#core';
import { eventually } from './support/client.js';
import { book, createDriver, createPassenger, sendQuote, sendRequest } from './support/people.js';
import { startServer } from './support/server.js';

/** A real mail server on loopback that adds what it receives to `inbox`. */
async function startSmtp(inbox, port = 0) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        inbox.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }, done);
    },
  });
  await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
  return {
    port: smtp.server.address().port,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

async function serverMailingTo(t, { port }) {
  const server = await startServer({ settings: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
  t.after(() => server.stop());
  return server;
}

const recipientsOf = (mails) => mails.flatMap(({ recipients }) => recipients).sort();

test('both parties get the confirmation in text and HTML, in Italian time, with markup as text', async (t) => {
  const inbox = [];
  const smtp = await startSmtp(inbox);
  t.after(smtp.stop);
  const server = await serverMailingTo(t, smtp);
  const passenger = await createPassenger(server, {
    displayName: '<b>Hotel</b>\r\nBcc: x@example.com',
  });
  const driver = await createDriver(server, { displayName: '<b>Van</b> & "Sons"' });
  const year = new Date(server.clock.now()).getUTCFullYear() + 1;
  const [departAt] = italianInstants(`${year}-07-10`, '10:00');
  const request = await sendRequest(passenger, { departAt, note: '<b>Skis</b> & a dog\n🚐' });
  await server.mails();
  inbox.length = 0;

  const quote = await book(passenger, driver, await sendQuote(driver, request));
  await driver.post(`/quotes/${quote.id}/confirm`, { paymentMode: 'pay_later' });
  await server.mails();

  assert.deepEqual(recipientsOf(inbox), [passenger.email, driver.email].sort());
  for (const { text, html, headers } of inbox) {
    for (const part of [text, html]) {
      for (const fact of [`10 Jul ${year}, 10:00`, 'Roma', 'Positano', '€120', '🚐']) {
        assert.ok(part.includes(fact), fact);
      }
    }
    assert.ok(text.includes('<b>Skis</b> & a dog'));
    assert.ok(html.includes('&lt;b&gt;Skis&lt;/b&gt; &amp; a dog'));
    assert.doesNotMatch(html, /<b>(Hotel|Van|Skis)/);
    assert.ok(!headers.has('bcc'));
  }
});
