import { randomUUID } from 'node:crypto';
import { DAY, LIMITS } from '#core';
import {
  book,
  createDriver,
  createPassenger,
  sendQuote,
  sendRequest,
  signUp,
} from '../../server/test/support/people.js';

const filled = (words, length) => `${words.repeat(length).slice(0, length - 1)}x`;
const prose = (length) => filled('Meet us by the long name board in the arrivals hall. ', length);
const unbroken = (length) => filled('Wm', length);
const longName = (first) => filled(`${first} Test Name of Many Words `, LIMITS.name);
const longEmail = (first) => `${first}.${'long'.repeat(12)}@${'mail'.repeat(8)}.example.com`;

const TRIP = {
  fromPlaceId: '012142-pino-sulla-sponda-del-lago-maggiore',
  fromDetail: prose(LIMITS.streetLine),
  toPlaceId: '068038',
  toDetail: unbroken(LIMITS.streetLine),
  stops: [
    {
      placeId: '012142-pino-sulla-sponda-del-lago-maggiore',
      detail: unbroken(LIMITS.streetLine),
      waitMinutes: 135,
    },
    { placeId: '058091' },
  ],
  passengers: LIMITS.passengers,
  luggage: LIMITS.luggage,
  childSeats: LIMITS.childSeats,
  note: prose(LIMITS.note),
  travelNumber: unbroken(30),
  guestName: unbroken(LIMITS.name),
  guestPhone: '+393331234567',
};
const TERMS = {
  priceCents: 4_999_999,
  message: prose(LIMITS.quoteMessage),
  tollsIncluded: true,
  waitingMinutes: LIMITS.waitingMinutes,
  vehicleCount: LIMITS.vehicleCount,
  freeCancelHours: 168,
  extraHourCents: 19_999,
  extraKmCents: 999,
};
const COACH = { make: prose(60), model: unbroken(60), seats: 99, luggage: 99 };

async function longestDriver(server, key, options) {
  const email = longEmail(key);
  const driver = await createDriver(server, {
    displayName: longName(key),
    email,
    paypalId: email,
    vehicles: [COACH, {}],
    ...options,
  });
  await driver.patch('/driver', { notes: prose(LIMITS.driverNotes) });
  return driver;
}

async function converse(request, driver, passenger) {
  const thread = { requestId: request.id, driverId: driver.id };
  for (const [person, text] of [
    [passenger, prose(LIMITS.chatMessage)],
    [driver, unbroken(120)],
  ]) {
    const socket = await person.connect();
    await socket.emitWithAck('message:send', { ...thread, text, clientKey: randomUUID() });
  }
}

/** People, and a trip at each stage, whose every text and number is as long as it may be. */
export async function longestOfEverything(server) {
  const [passenger, newcomer, applicant, ...drivers] = await Promise.all([
    createPassenger(server, {
      displayName: longName('Desk'),
      email: longEmail('desk'),
      kind: 'professional',
    }),
    signUp(server, { displayName: longName('Newcomer') }),
    longestDriver(server, 'Applicant', { status: 'pending' }),
    longestDriver(server, 'First'),
    longestDriver(server, 'Second', { displayName: unbroken(LIMITS.name) }),
    longestDriver(server, 'Third'),
    longestDriver(server, 'Fourth'),
  ]);
  const [driver] = drivers;
  await passenger.put(`/favourites/${driver.id}`);

  async function trip(paymentMode, fields) {
    const request = await sendRequest(passenger, { ...TRIP, ...fields });
    const quote = await sendQuote(driver, request, TERMS);
    if (paymentMode) await book(passenger, driver, quote, paymentMode);
    return { ...request, quote };
  }

  const [reviewed, completed] = [await trip('pay_later'), await trip('pay_later')];
  server.clock.advance(5 * DAY);
  await passenger.post(`/quotes/${reviewed.quote.id}/review`, {
    stars: 5,
    text: prose(LIMITS.review),
  });

  const booked = await trip('pay_now');
  const accepted = await trip(null, { type: 'time', durationHours: 23.5 });
  await passenger.post(`/quotes/${accepted.quote.id}/accept`, accepted.quote);
  const quoted = await trip();
  await sendQuote(driver, quoted, { ...TERMS, priceCents: 4_888_888 });
  for (const rival of drivers.slice(1)) await sendQuote(rival, quoted, TERMS);
  await converse(quoted, driver, passenger);
  const unanswered = await sendRequest(passenger, TRIP);

  const trips = { reviewed, completed, booked, accepted, quoted, unanswered };
  return { passenger, newcomer, applicant, driver, trips };
}
