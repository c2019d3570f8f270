import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  fill,
  openApp,
  people,
  restartApp,
  savedReplies,
  see,
  server,
  setOnline,
  tap,
} from './support/app';

const FLEET = [
  { model: 'Sprinter', seats: 16, luggage: 16 },
  { model: 'V-Class', seats: 7, luggage: 7 },
  { model: 'E-Class', seats: 3, luggage: 3 },
];

async function openAccepted(options) {
  const trip = await people.quotedTrip(server, options);
  await trip.passenger.post(`/quotes/${trip.quote.id}/accept`, { version: trip.quote.version });
  await openApp({ person: trip.driver, path: `offers/${trip.request.id}` });
  return trip;
}

test('a request is quoted with the smallest vehicle that fits, and the inclusions are remembered', async () => {
  const passenger = await people.createPassenger(server);
  const driver = await people.createDriver(server, { vehicles: FLEET });
  await openApp({ person: driver });
  await see('No requests yet');
  const request = await people.sendRequest(passenger, { passengers: 4 });

  await tap(/Italy time/);
  await see('Mercedes-Benz V-Class');
  await tap('Send quote');
  await see('Enter a price such as 120 or 120,50');
  await fill('Price', '120,50');
  await tap(/Tolls and parking/, 'checkbox');
  await tap('Send quote · €120.50');
  await see('Quote sent: €120.50');
  const { quote } = await driver.get(`/offers/${request.id}`);
  expect(quote).toMatchObject({ priceCents: 12050, vehicle: { model: 'V-Class' } });

  await tap('Withdraw quote');
  await tap('Withdraw');
  await see(/You withdrew this quote/);

  const next = await people.sendRequest(passenger, { passengers: 20 });
  await restartApp({ path: `offers/${next.id}` });
  await see('This vehicle is too small');
  expect(screen.getByRole('checkbox', { name: /Tolls and parking/ })).toBeChecked();
});

test('rates set from the editor give a suggested price, which follows the number of vehicles', async () => {
  const driver = await people.createDriver(server);
  const passenger = await people.createPassenger(server);
  const request = await people.sendRequest(passenger, { type: 'time', durationHours: 4 });
  await openApp({ person: driver, path: `offers/${request.id}` });
  await tap('Set your rates to get a suggested price');
  await fill(/^Per hour/, '50');
  await tap('Save');

  await see('Suggested €200');
  await tap('Increase vehicles');
  await tap('Send quote · €400');
  await see('Quote sent: €400');
});

test('terms stored by release 1.0.0 open, and the new ones are sent and remembered', async () => {
  const passenger = await people.createPassenger(server);
  const driver = await people.createDriver(server, { vehicles: FLEET });
  const later = await people.sendRequest(passenger);
  const group = await people.sendRequest(passenger, { passengers: 38 });
  const stored = { tollsIncluded: true, waitingMinutes: 30, childSeats: 0, kmIncluded: null };
  await AsyncStorage.setItem('inclusions', JSON.stringify(stored));
  await openApp({ person: driver, path: `offers/${group.id}` });

  await fill('Price', "1'200");
  await tap('Offer 3 vehicles');
  await tap(/Pay after the trip/, 'checkbox');
  await fill('Free cancellation, hours before', '48');
  await fill('Extra km, €', 'two');
  await tap('Send and next');
  await see(/^Not sent/);
  await fill('Extra km, €', '1,80');
  await tap('Send and next');
  await see(/^Sent €1,200 for/);
  await fill('Price', '120.–');
  await tap('Send quote · €120');
  await see('Quote sent: €120');

  const terms = { ...stored, payLater: true, freeCancelHours: 48, extraKmCents: 180 };
  const quoteOn = async ({ id }) => (await driver.get(`/offers/${id}`)).quote;
  expect(await quoteOn(group)).toMatchObject({ ...terms, priceCents: 120000, vehicleCount: 3 });
  expect(await quoteOn(later)).toMatchObject({ ...terms, priceCents: 12000, vehicleCount: 1 });
});

test('a price being typed is overtaken by an acceptance, and a promise leaves only Pay Later', async () => {
  const passenger = await people.createPassenger(server);
  const driver = await people.createDriver(server);
  const request = await people.sendRequest(passenger);
  const quote = await people.sendQuote(driver, request, { priceCents: 30000, payLater: true });
  await openApp({ person: driver, path: `offers/${request.id}` });
  await fill('Price', '350');
  await passenger.post(`/quotes/${quote.id}/accept`, { version: quote.version });

  await see('Your price of €350 was not sent');
  await see(/accepted your quote of €300 first/);
  await see('The passenger pays you after the trip, as your quote promised');
  expect(screen.queryByRole('button', { name: 'Confirm & Pay Now' })).toBeNull();
});

test('a trip booked elsewhere since the offer was opened is named before Confirm', async () => {
  const { passenger, driver, request } = await openAccepted();
  await see('Your quote is accepted');
  const other = await people.sendRequest(passenger, {
    type: 'time',
    durationHours: 8,
    departAt: request.departAt,
  });
  await people.book(passenger, driver, await people.sendQuote(driver, other));

  await tap('Confirm & Pay Later');
  await see('Book both trips?');
  await see(/8 hours/);
  expect((await driver.get(`/offers/${request.id}`)).stage).toBe('accepted');
  await tap('Confirm anyway');
  await see('Booked: the job is yours');
});

test('without a PayPal ID only Pay Later books the trip, and then the contacts show', async () => {
  const { passenger } = await openAccepted({ driver: { paypalId: undefined } });
  await see('Pay Now needs a PayPal ID in your profile');
  expect(screen.getByRole('button', { name: 'Confirm & Pay Now' })).toBeDisabled();
  expect(screen.queryByText(passenger.email)).toBeNull();

  await tap('Confirm & Pay Later');
  await see(passenger.email);
  await passenger.delete('/me');
  await see('On hold: the passenger is no longer available');
  expect(screen.queryByText(/the job is yours/)).toBeNull();
  await tap('Release booking');
  await tap('Release');
  await see('This booking was released');
});

test('a driver who has lost reads why', async () => {
  const rival = await people.createDriver(server);
  const { passenger, request } = await openAccepted();
  await see('Your quote is accepted');

  await people.book(passenger, rival, await people.sendQuote(rival, request));
  await see('Already booked by another driver');
});

test('a cold start offline shows the saved offers, refuses to confirm, and then catches up', async () => {
  const { passenger, driver, request } = await openAccepted();
  await see('Your quote is accepted');
  await waitFor(async () =>
    expect(await savedReplies()).toEqual(expect.arrayContaining(['offer', 'offers', 'ownDriver'])),
  );

  await setOnline(false);
  await restartApp();
  await see('Offline. Showing saved data');
  await tap(/Confirm to get the job/);
  await tap('Confirm & Pay Now');
  await see('You are offline');
  await tap('Back');

  await people.sendRequest(passenger, { type: 'time', durationHours: 4 });
  await setOnline(true);
  await see('4 hours with driver');
  expect((await driver.get(`/offers/${request.id}`)).stage).toBe('accepted');
});
