import { DAY } from '@private-driver/core/time';
import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking, Share } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';
import { fill, openApp, people, restartApp, see, server, tap } from './support/app';

const { book, faults } = server.paypal;

async function openBooking(paymentMode) {
  const trip = await people.bookedTrip(server, paymentMode);
  await openApp({ person: trip.passenger, path: `requests/${trip.request.id}` });
  return trip;
}

/** The web view's props, and the order that it shows. */
async function approvalPage() {
  const { props } = await screen.findByLabelText('PayPal');
  const [, orderId] = props.source.uri.match(/token=(\w+)/);
  return { ...props, order: book.find(orderId) };
}

/** Loads the web view's page and presses one of its buttons. Gives where the page then leads. */
async function press({ source: { uri } }, label) {
  const { data: html } = await axios.get(uri);
  const [, name, value] = html.match(new RegExp(`<button name="(\\w+)" value="(\\w+)">${label}<`));
  const redirect = { maxRedirects: 0, validateStatus: (status) => status === 303 };
  return (await axios.post(uri, `${name}=${value}`, redirect)).headers.location;
}

/** Answers at PayPal, and reports leaving it as a phone does: through both callbacks. */
async function answer(label, meanwhile) {
  const page = await approvalPage();
  const event = { url: await press(page, label) };
  meanwhile?.(page.order);
  await act(async () => {
    expect(page.onShouldStartLoadWithRequest(event)).toBe(false);
    page.onNavigationStateChange(event);
  });
}

const payButton = () => screen.queryByRole('button', { name: /Pay now|Retry payment/ });
const chargesSince = (before) => book.charged().length - before;

test('a payment is cancelled, declined and then paid once, though each return is seen twice', async () => {
  const before = book.charged().length;
  const { driver } = await openBooking('pay_now');
  await tap('Pay now');
  await answer('Cancel');
  await see('Payment failed – retry');

  await tap('Retry payment');
  await answer('Decline');
  await see(/PayPal declined the payment/);

  await tap('Retry payment');
  await answer('Pay');
  await see('Paid');
  expect(chargesSince(before)).toBe(1);
  await tap('Back to the booking');
  await see(driver.email);
  expect(payButton()).toBeNull();
});

test('PayPal’s page loads its inner frames, and is paid although the app is killed on approval', async () => {
  const before = book.charged().length;
  const { request } = await openBooking('pay_now');
  await tap('Pay now');
  const page = await approvalPage();
  const load = jest.fn();
  const ask = createOnShouldStartLoadWithRequest(
    load,
    page.originWhitelist,
    page.onShouldStartLoadWithRequest,
  );
  const frames = [page.source.uri, 'about:srcdoc', 'blob:https://paypal.test/1', 'data:text/html,'];
  for (const url of frames) ask({ nativeEvent: { url } });
  expect(load.mock.calls.map(([allowed]) => allowed)).toEqual(frames.map(() => true));

  await press(page, 'Pay');
  await restartApp({ path: `requests/${request.id}` });
  await see('Paid');
  expect(chargesSince(before)).toBe(1);
});

test('a payment that PayPal cannot be asked about is being checked, and offers no retry', async () => {
  await openBooking('pay_now');
  await tap('Pay now');
  await answer('Pay', () => (faults.read = 'down'));
  await see('Payment being checked');
  await screen.findByRole('button', { name: 'Back to the booking' });
  expect(payButton()).toBeNull();

  delete faults.read;
  await server.runHourlyJob();
  await see('Paid');
});

test('a payment made in the browser shows in the app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openBooking('pay_now');
  await tap('Pay now');
  const page = await approvalPage();
  await tap('Open in browser');
  expect(openURL).toHaveBeenCalledWith(page.source.uri);

  await axios.get(await press(page, 'Pay'));
  await see('Paid');
});

test('a paid booking on hold is kept, or released with the way to get the money back', async () => {
  const { driver } = await openBooking('pay_now');
  await tap('Pay now');
  await answer('Pay');
  await tap('Back to the booking');
  const admin = await server.admin();
  const suspend = () => admin.post(`/admin/users/${driver.id}/suspend`, { reason: 'Test' });

  await suspend();
  await see('On hold: your driver is no longer available');
  expect(screen.queryByRole('button', { name: 'Keep booking' })).toBeNull();
  await admin.post(`/admin/users/${driver.id}/restore`);
  await tap('Keep booking');
  await see('Your driver has confirmed');

  await suspend();
  await tap('Release booking');
  await tap('Release');
  await see('This booking was released');
  await see(/To get your money back/);
});

test('a booking is shared with its plate, and with its price only when asked', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const passenger = await people.createPassenger(server);
  const driver = await people.createDriver(server, { vehicles: [{ plate: 'AB123CD' }] });
  const request = await people.sendRequest(passenger, { guestName: 'Ms Lee' });
  const terms = { priceCents: 33000, extraHourCents: 5000, message: '€80 at night' };
  await people.book(passenger, driver, await people.sendQuote(driver, request, terms));
  await openApp({ person: passenger, path: `requests/${request.id}` });
  await see('AB123CD');
  await see('Tolls and parking not included');

  await tap('Share booking');
  await tap('Share');
  await tap('Include the price', 'checkbox');
  await tap('Share');
  const [plain, priced] = share.mock.calls.map(([{ message }]) => message);
  expect(plain).toMatch(/Guest: Ms Lee.*Positano.*Plate: AB123CD/s);
  expect(plain).not.toContain('€');
  expect(priced).toMatch(/€330.*Tolls and parking: Not included.*Extra hour: €50.*€80 at night/s);
});

test('a completed trip is rated', async () => {
  const { passenger, driver, request } = await people.bookedTrip(server);
  server.clock.advance(5 * DAY);
  await openApp({ person: passenger, path: `requests/${request.id}` });
  await tap('Rate');
  await tap('5 stars', 'radio');
  await fill('Your review (optional)', 'Smooth ride');
  await tap('Send review');

  await see('You gave 5 stars');
  const { reviews } = await passenger.get(`/drivers/${driver.id}`);
  expect(reviews).toMatchObject([{ stars: 5, text: 'Smooth ride' }]);
});
