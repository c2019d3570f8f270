import assert from 'node:assert/strict';
import { bookedTrip } from '../server/test/support/people.js';
import { control, fill, inspect, journey, see, tap } from './support/journey.js';

const FAILED = 'Payment failed – retry';

/** A journey that starts on the Request Detail of a Pay Now booking. */
const paying = (name, run, pageOptions) =>
  journey(
    name,
    async ({ server, open }) => {
      const trip = await bookedTrip(server, 'pay_now');
      const page = await open(trip.passenger, {
        path: `requests/${trip.request.id}`,
        ...pageOptions,
      });
      const openDriver = () => open(trip.driver, { path: `offers/${trip.request.id}` });
      await run({ ...trip, server, page, openDriver, book: server.paypal.book });
    },
    { paypal: true },
  );

async function answerAtPaypal(page, choice) {
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    tap(page, 'Continue to PayPal'),
  ]);
  await tap(tab, choice);
  await see(tab, 'You can close this page');
  return tab;
}

paying(
  'check 10: a cancelled payment fails, and the booking holds',
  async ({ page, passenger, request }) => {
    await see(page, 'Payment due');
    await inspect(page, 'request-payment-due');
    await tap(page, 'Pay now');
    await control(page, 'Continue to PayPal').waitFor();
    await inspect(page, 'payment');
    await answerAtPaypal(page, 'Cancel');

    await see(page, FAILED);
    await inspect(page, 'payment-failed');
    await tap(page, 'Back to the booking');
    await see(page, /^Booked$/);
    await see(page, FAILED);
    const { status, payment } = await passenger.get(`/requests/${request.id}`);
    assert.deepEqual([status, payment.status], ['booked', 'failed']);
  },
);

paying('a declined payment is retried and paid once', async ({ page, openDriver, book }) => {
  const driverPage = await openDriver();
  await tap(page, 'Pay now');
  await answerAtPaypal(page, 'Decline');
  await see(page, 'PayPal declined the payment');
  await tap(page, 'Retry payment');
  const tab = await answerAtPaypal(page, 'Pay');
  await tab.reload();
  await see(tab, 'Payment received');

  await see(page, 'Paid to the driver');
  await see(driverPage, 'Paid into your PayPal account');
  await inspect(page, 'payment-paid');
  assert.equal(book.charged().length, 1);
});

paying(
  'with new tabs blocked, PayPal opens in the same tab and leads back',
  async ({ page }) => {
    await tap(page, 'Pay now');
    await tap(page, 'Continue to PayPal');
    await tap(page, 'Pay');
    await tap(page, /^Open the booking/, 'link');
    await see(page, 'Paid to the driver');
  },
  { prepare: (page) => page.addInitScript(() => (window.open = () => null)) },
);

paying(
  'both parties are told when PayPal cannot pay the driver, who mends the ID',
  async ({ page, openDriver, book }) => {
    book.refusedPayees.set('driver@example.com', 'PAYEE_ACCOUNT_INVALID');
    const driverPage = await openDriver();
    await tap(page, 'Pay now');
    await see(page, FAILED);
    await see(page, 'Ask them to check their PayPal ID');
    await see(driverPage, 'PayPal cannot pay you');
    await inspect(page, 'payment-payee');
    await tap(driverPage, 'Check your PayPal ID');
    await fill(driverPage, 'PayPal e-mail or merchant ID', 'mended@example.com');
    await tap(driverPage, 'Save');
    await see(driverPage, 'Not paid yet');
    await see(page, 'Payment due');

    await tap(page, 'Retry payment');
    await answerAtPaypal(page, 'Pay');
    await see(driverPage, 'Paid into your PayPal account');
  },
);

paying(
  'in Italian, a paid booking is shared, goes on hold and is released',
  async ({ page, server, driver }) => {
    await tap(page, 'Paga ora');
    const [tab] = await Promise.all([
      page.context().waitForEvent('page'),
      tap(page, 'Continua su PayPal'),
    ]);
    await tap(tab, 'Paga');
    await see(tab, 'Pagamento ricevuto');
    await tap(page, 'Torna alla prenotazione');
    await inspect(page, 'booking-it');
    await tap(page, 'Condividi la prenotazione');
    await tap(page, 'Includi il prezzo', 'checkbox');
    await see(page, 'Pagamento: Pagato');
    await inspect(page, 'booking-share-it');
    await tap(page, 'Chiudi');

    await (await server.admin()).post(`/admin/users/${driver.id}/suspend`, { reason: 'Test' });
    await see(page, 'In sospeso: il tuo autista non è più disponibile');
    await inspect(page, 'booking-on-hold-it');
    await tap(page, 'Annulla la prenotazione');
    await tap(page, 'Sì, annullala');
    await see(page, 'Questa prenotazione è stata annullata');
    await see(page, 'Per riavere i soldi');
    await inspect(page, 'booking-released-it');
  },
  { locale: 'it-IT' },
);
