import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, italianDay } from '#core';
import { book, sendQuote, sendRequest } from '../support/people.js';
import { refused } from '../support/suite.js';
import { uploadDocument } from '../support/uploads.js';
import { accept, ahead, confirm, openRequest, quotedRequest, readersOf } from './scene.js';

const unaccept = (passenger, { id }) => passenger.post(`/quotes/${id}/unaccept`);

test('a quote states its terms, and a promise of paying afterwards binds', async (t) => {
  const { passenger, a, b, request, detail } = await openRequest(t, { paypal: true });
  const terms = {
    vehicleCount: 2,
    payLater: true,
    freeCancelHours: 0,
    extraHourCents: 4500,
    extraKmCents: 150,
  };
  const payNow = async () => (await detail()).quotes.map((quote) => quote.payNow);
  await sendQuote(a, request);
  await sendQuote(b, request);
  assert.deepEqual(await payNow(), [true, false]);
  const quote = await sendQuote(a, request, terms);
  const [shown] = (await detail()).quotes;
  assert.deepEqual([shown, await payNow()], [{ ...shown, ...terms }, [false, false]]);
  await refused(sendQuote(a, request, { vehicleCount: 11 }), 400);

  await accept(passenger, quote);
  await refused(confirm(a, quote, 'pay_now'), 409, 'pay_later_promised');
  assert.equal((await confirm(a, quote)).status, 'booked');
});

test('a row of My Requests says what is new, what fits and who is booked', async (t) => {
  const { passenger, a, b, request, detail } = await openRequest(t, { trip: { passengers: 5 } });
  const row = async () => (await passenger.get('/requests')).items[0];
  const counts = async () => {
    const { newQuoteCount, acceptedCount, priceCents, fittingPriceCents } = await row();
    return [newQuoteCount, acceptedCount, priceCents, fittingPriceCents];
  };
  await a.patch(`/driver/vehicles/${a.vehicles[0].id}`, { plate: 'AB123CD' });
  await sendQuote(b, request, { priceCents: 9000 });
  assert.deepEqual(await counts(), [1, 0, 9000, null]);
  const quote = await sendQuote(a, request, { vehicleCount: 2 });
  await passenger.get(`/requests/${request.id}?peek=1`);
  assert.deepEqual(await counts(), [2, 0, 9000, 12000]);
  await accept(passenger, quote);
  assert.doesNotMatch(JSON.stringify(await detail()), /AB123CD/);
  assert.deepEqual(await counts(), [0, 1, 9000, 12000]);

  await book(passenger, a, quote);
  const { bookedQuote } = await row();
  assert.deepEqual([bookedQuote.vehicle.plate, bookedQuote.driver.phone], ['AB123CD', a.phone]);
  assert.deepEqual((await detail()).quotes[1], bookedQuote);
});

test('an acceptance can be taken back, and its driver is told', async (t) => {
  const { passenger, a, quoteA, offer } = await quotedRequest(t);
  const socket = await a.connect();
  await refused(unaccept(passenger, quoteA), 409, 'wrong_state');
  await accept(passenger, quoteA);
  const quote = await unaccept(passenger, quoteA);
  assert.deepEqual([quote.status, quote.acceptedAt], ['sent', null]);
  assert.deepEqual(await unaccept(passenger, quoteA), quote);
  const event = await socket.waitFor('quote:update', ({ move }) => move === 'unaccept');
  assert.deepEqual([event.quote, (await offer(a)).stage], [quote, 'quoted']);
  await refused(confirm(a, quoteA), 409, 'wrong_state');
});

test('taking back races Confirm to one outcome', async (t) => {
  const { server, passenger, a } = await openRequest(t);
  let bookings = 0;
  for (let round = 0; round < 12; round++) {
    const request = await sendRequest(passenger);
    const quote = await accept(passenger, await sendQuote(a, request));
    const calls = [() => confirm(a, quote), () => unaccept(passenger, quote)];
    const started =
      round % 2
        ? calls.map((call) => call())
        : calls
            .toReversed()
            .map((call) => call())
            .reverse();
    const outcomes = (await Promise.allSettled(started)).map(
      ({ value, reason }) => value?.status ?? reason.code,
    );
    const { status, quotes } = await passenger.get(`/requests/${request.id}`);
    const booked = status === 'booked';
    assert.deepEqual(outcomes, booked ? ['booked', 'already_booked'] : ['wrong_state', 'sent']);
    assert.equal(quotes[0].status, booked ? 'booked' : 'sent');
    bookings += booked;
  }
  assert.equal((await readersOf(server, 'Booking confirmed')).length, 2 * bookings);
});

test('a paper that stops being valid makes a new version, and ends an acceptance', async (t) => {
  const { server, passenger, a, quoteA, detail } = await quotedRequest(t);
  const socket = await passenger.connect();
  const state = async () => {
    const [{ status, version, papers }] = (await detail()).quotes;
    return [status, version, papers.insurance];
  };
  const insure = (expiresOn) =>
    uploadDocument(a, { type: 'insurance', vehicleId: quoteA.vehicleId, expiresOn });
  const verify = async ({ id }) => (await server.admin()).post(`/admin/documents/${id}/verify`);
  await accept(passenger, quoteA);
  await uploadDocument(a, { type: 'id_card' });
  assert.deepEqual(await state(), ['accepted', 1, 'valid']);

  await verify(await insure(italianDay(ahead(server, DAY))));
  assert.deepEqual(await state(), ['sent', 2, 'expires']);
  await socket.waitFor('quote:update', ({ move }) => move === 'papers');
  assert.deepEqual(await readersOf(server, 'Check a quote'), [passenger.email]);
  await refused(confirm(a, quoteA), 409, 'wrong_state');
  await refused(accept(passenger, quoteA), 409, 'quote_changed', /papers have changed/);

  await verify(await insure('2099-01-01'));
  assert.deepEqual(await state(), ['sent', 2, 'valid']);
  await insure('2099-01-02');
  assert.deepEqual(await state(), ['sent', 3, 'unchecked']);
});
