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

test('without a PayPal ID only Pay Later books the trip, and then the contacts show', async () => {
  const { passenger } = await openAccepted({ driver: { paypalId: undefined } });
  await see('Pay Now needs a PayPal ID in your profile');
  expect(screen.getByRole('button', { name: 'Confirm & Pay Now' })).toBeDisabled();
  expect(screen.queryByText(passenger.email)).toBeNull();

  await tap('Confirm & Pay Later');
  await see(passenger.email);
  await passenger.delete('/me');
  await see('The passenger is no longer available');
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
