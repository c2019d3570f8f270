import assert from 'node:assert/strict';
import { after } from 'node:test';
import { eventually } from '../server/test/support/client.js';
import { createDriver, createPassenger, sendRequest } from '../server/test/support/people.js';
import { mailServer } from '../server/test/support/smtp.js';
import { control, fill, inspect, journey, see, tap } from './support/journey.js';

const inbox = await mailServer({ after });
const IN_ITALIAN = { locale: 'it-IT' };

const mailTo = (mails, { email }, subject) =>
  eventually(
    () => mails.find((mail) => mail.to.text === email && subject.test(mail.subject)),
    `${subject} for ${email}`,
  );
const linkIn = ({ html }, label) => new RegExp(`href="([^"]+)">${label}<`).exec(html)[1];

journey(
  'with both apps closed, an Italian driver and an English passenger book by the links in their mail',
  async ({ server, open }) => {
    const [passenger, driver] = await Promise.all([createPassenger(server), createDriver(server)]);
    await driver.patch('/me', { locale: 'it' });
    const request = await sendRequest(passenger);

    /** Opens the link of a person's next notice, does `work` there, and closes the app again. */
    async function follow(person, [subject, label], options, work) {
      const path = linkIn(await mailTo(inbox.notices, person, subject), label);
      const page = await open(options.signedOut ? null : person, {
        locale: options.locale ?? 'en-GB',
        path,
      });
      await work(page);
      await page.close();
    }

    await follow(
      driver,
      [/^Nuova richiesta: Roma/, 'Invia un preventivo'],
      { ...IN_ITALIAN, signedOut: true },
      async (page) => {
        await fill(page, 'E-mail', driver.email);
        await fill(page, 'Password', driver.password);
        await tap(page, 'Accedi');
        await fill(page, 'Prezzo', '480');
        await tap(page, /^Invia preventivo/);
        await see(page, /Preventivo inviato/);
      },
    );

    await follow(passenger, [/^New quote: Roma/, 'See the quotes'], {}, async (page) => {
      await see(page, '€480');
      await tap(page, /^Accept/);
      await tap(page.getByRole('dialog'), /^Accept/);
      await control(page, /^Take back/).waitFor();
    });

    await follow(
      driver,
      [/^Il tuo preventivo è stato accettato/, 'Conferma o rifiuta'],
      IN_ITALIAN,
      async (page) => {
        await tap(page, /^Conferma.*dopo/);
        await see(page, passenger.email);
      },
    );
    assert.equal((await passenger.get(`/requests/${request.id}`)).status, 'booked');
    assert.match((await mailTo(inbox.mails, passenger, /^Booking confirmed/)).text, /€480/);
    assert.match((await mailTo(inbox.mails, driver, /^Prenotazione confermata/)).text, /480\s€/);

    const notice = await mailTo(inbox.notices, driver, /^Nuova richiesta/);
    const page = await open(null, {
      path: linkIn(notice, 'Disattiva queste e-mail'),
      viewport: { width: 320, height: 568 },
    });
    await inspect(page, 'unsubscribe');
    await tap(page, 'Disattiva queste e-mail');
    await see(page, 'Queste e-mail sono disattivate');
    assert.equal((await driver.get('/me')).mailNotices, false);
  },
  { settings: inbox.settings },
);
