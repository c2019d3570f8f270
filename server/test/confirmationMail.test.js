import assert from 'node:assert/strict';
import { test } from 'node:test';
import { italianInstants } from '#core';
import { book, createDriver, createPassenger, sendQuote, sendRequest } from './support/people.js';
import { mailServer } from './support/smtp.js';
import { serverFor } from './support/suite.js';

test('both parties get the confirmation in text and HTML, in Italian time, with markup as text', async (t) => {
  const inbox = await mailServer(t);
  const server = await serverFor(t, { settings: inbox.settings });
  const passenger = await createPassenger(server, {
    displayName: '<b>Hotel</b>\r\nBcc: x@example.com',
  });
  const driver = await createDriver(server, { displayName: '<b>Van</b> & "Sons"' });
  const year = new Date(server.clock.now()).getUTCFullYear() + 1;
  const [departAt] = italianInstants(`${year}-07-10`, '10:00');
  const request = await sendRequest(passenger, { departAt, note: '<b>Skis</b> & a dog\n🚐' });

  const quote = await book(passenger, driver, await sendQuote(driver, request));
  await driver.post(`/quotes/${quote.id}/confirm`, { paymentMode: 'pay_later' });
  await server.sendMail();

  assert.deepEqual(inbox.recipients(), [passenger.email, driver.email].sort());
  for (const { text, html, headers } of inbox.mails) {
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
