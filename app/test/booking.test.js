import { DAY } from '@private-driver/core/time';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fill, openApp, people, see, server, tap } from './support/app';

const { book, calls } = server.paypal;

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

/** Leaves PayPal as a phone reports it: through both callbacks. */
async function leavePaypal(page, exit) {
  const event = { url: `${page.order.urls[exit]}?token=${page.order.id}` };
  await act(async () => {
    expect(page.onShouldStartLoadWithRequest(event)).toBe(false);
    page.onNavigationStateChange(event);
  });
}

test('a cancelled payment is retried, and a return that is seen twice captures once', async () => {
  const { driver } = await openBooking('pay_now');
  await see(driver.email);
  await tap('Pay now');
  const first = await approvalPage();
  expect(first.onShouldStartLoadWithRequest({ url: first.source.uri })).toBe(true);
  await leavePaypal(first, 'cancel_url');
  await see('Payment failed – retry');

  await tap('Retry payment');
  const second = await approvalPage();
  book.approve(second.order.id);
  calls.length = 0;
  await leavePaypal(second, 'return_url');
  await see('Paid');
  expect(calls.filter(({ operation }) => operation === 'capture')).toHaveLength(1);
  await tap('Back to the booking');
  await see(driver.email);
  expect(screen.queryByRole('button', { name: /Pay now|Retry payment/ })).toBeNull();
});

test('a pending capture offers no retry', async () => {
  await openBooking('pay_now');
  await tap('Pay now');
  const page = await approvalPage();
  book.approve(page.order.id, 'PENDING');
  await leavePaypal(page, 'return_url');

  await see('Payment under way');
  expect(screen.queryByRole('button', { name: 'Retry payment' })).toBeNull();
});

test('a payment made in the browser shows in the app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { passenger } = await openBooking('pay_now');
  await tap('Pay now');
  const { source, order } = await approvalPage();
  await tap('Open in browser');
  expect(openURL).toHaveBeenCalledWith(source.uri);

  book.approve(order.id);
  await passenger.get(`/payments/paypal/return?token=${order.id}`);
  await see('Paid');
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
