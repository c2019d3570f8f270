import assert from 'node:assert/strict';
import { book, createDriver, createPassenger, sendQuote, sendRequest } from './people.js';

const WRITERS = 4;
const MOST_TRIPS_PER_BURST = 500;

async function everyPage(client, path) {
  const all = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?cursor=${cursor}`);
    all.push(...page.items);
    cursor = page.nextCursor;
  }
  return all;
}

/** Settings under which a driver can choose Pay Now, which does not call PayPal yet. */
export const PAY_NOW = {
  PAYPAL_CLIENT_ID: 'unused',
  PAYPAL_CLIENT_SECRET: 'unused',
  PAYPAL_BASE_URL: 'http://127.0.0.1:0',
};

/** People who book trips with Pay Now, and remember each write that the server acknowledged. */
export async function createLoad(server) {
  const [passenger, driver, rival] = await Promise.all([
    createPassenger(server),
    createDriver(server, { paypalId: 'payee@example.com' }),
    createDriver(server),
  ]);
  const acknowledged = { requests: [], quotes: [], bookings: [] };

  async function bookTrip() {
    const request = await sendRequest(passenger);
    acknowledged.requests.push(request.id);
    acknowledged.quotes.push((await sendQuote(rival, request)).id);
    const quote = await sendQuote(driver, request);
    acknowledged.quotes.push(quote.id);
    acknowledged.bookings.push((await book(passenger, driver, quote, 'pay_now')).id);
  }

  /** Books trips on several connections until each has met an error or `enough()`. Gives the errors. */
  async function write(enough = () => false) {
    const last = acknowledged.requests.length + MOST_TRIPS_PER_BURST;
    const writer = async () => {
      while (acknowledged.requests.length < last && !enough()) await bookTrip();
    };
    const ends = await Promise.allSettled(Array.from({ length: WRITERS }, writer));
    return ends.flatMap(({ reason }) => reason ?? []);
  }

  /** Asserts that `expected` is all there and that each booking is whole. Gives the booked trips. */
  async function verify(reader = passenger, expected = acknowledged) {
    const requests = [];
    for (const { id } of await everyPage(reader, '/requests')) {
      requests.push(await reader.get(`/requests/${id}`));
    }
    const found = {
      requests: requests.map(({ id }) => id),
      quotes: requests.flatMap(({ quotes }) => quotes.map(({ id }) => id)),
      bookings: requests.map(({ bookedQuoteId }) => bookedQuoteId),
    };
    for (const [kind, ids] of Object.entries(expected)) {
      const lost = ids.filter((id) => !found[kind].includes(id));
      assert.deepEqual(lost, [], `lost ${kind}`);
    }

    for (const { status, bookedQuoteId, payment, quotes } of requests) {
      const closed = quotes.map((quote) => quote.status).filter((s) => /booked|rejected/.test(s));
      const winner = quotes.find((quote) => quote.status === 'booked')?.id ?? null;
      assert.deepEqual(
        [closed.sort(), bookedQuoteId, payment?.quoteId ?? null],
        status === 'booked' ? [['booked', 'rejected'], winner, winner] : [[], null, null],
      );
    }
    return requests.filter(({ status }) => status === 'booked');
  }

  return { passenger, driver, acknowledged, bookTrip, write, verify };
}
