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

test('each party reads every point and term in their language, with a calendar entry for each way', async (t) => {
  const server = await serverFor(t);
  const passenger = await createPassenger(server);
  const driver = await createDriver(server, { vehicles: [{ plate: 'AB123CD' }] });
  await driver.patch('/me', { locale: 'it' });
  const year = new Date(server.clock.now()).getUTCFullYear() + 1;
  const [[departAt], [returnAt]] = ['10:00', '23:00'].map((time) =>
    italianInstants(`${year}-07-10`, time),
  );
  const stops = [{ placeId: '063058', detail: 'Porta Marina', waitMinutes: 150 }];
  const request = await sendRequest(passenger, {
    departAt,
    returnAt,
    stops,
    note: 'A\nEND:VEVENT',
  });
  await book(passenger, driver, await sendQuote(driver, request, { extraHourCents: 4500 }));

  const mails = await server.mails();
  const [english, italian] = [passenger, driver].map(({ email }) =>
    mails.find(({ to }) => to === email),
  );
  const facts = [
    /Stop 1: Porta Marina, Pompei \(NA\) · 2 h 30/,
    /Return: .*23:00/,
    /Tolls and parking: Not included/,
    /Free cancellation: Not stated/,
    /Extra hour: €45/,
    /Plate: AB123CD/,
  ];
  for (const fact of facts) assert.match(english.text, fact);
  assert.match(italian.subject, /^Prenotazione confermata: .*10 lug/);
  assert.match(italian.text, /120\s€ in totale/);

  const [{ filename, content }] = english.attachments;
  assert.deepEqual(
    [filename, italian.attachments[0].filename],
    ['booking.ics', 'prenotazione.ics'],
  );
  assert.deepEqual(content.match(/^DTSTART.*|^END:VEVENT/gm), [
    ...[`DTSTART:${year}0710T080000Z`, 'END:VEVENT'],
    ...[`DTSTART:${year}0710T210000Z`, 'END:VEVENT'],
  ]);
});
