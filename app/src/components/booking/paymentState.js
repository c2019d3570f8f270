import { PAYPAL_CANCEL_PATH, PAYPAL_RETURN_PATH } from '@private-driver/core/contracts';

const PAYMENT_FAILED = 'Payment failed – retry';
const NOT_PAID = 'Not paid yet';

// Each side reads a `[title, message]`. `payable` states let the passenger start a try.
const STATES = {
  later: {
    tone: 'muted',
    passenger: ['Pay later', 'Pay the driver directly after the trip.'],
    driver: ['Pay later', 'The passenger pays you directly after the trip.'],
  },
  pending: {
    tone: 'accent',
    payable: true,
    passenger: ['Payment due', 'The driver asks for payment in advance, through PayPal.'],
    driver: [NOT_PAID, 'The passenger has been asked to pay through PayPal.'],
  },
  cancelled: {
    tone: 'danger',
    payable: true,
    passenger: [PAYMENT_FAILED, 'The payment was cancelled. Your booking still holds.'],
    driver: [NOT_PAID, 'The passenger cancelled the payment, and can try again.'],
  },
  declined: {
    tone: 'danger',
    payable: true,
    passenger: [PAYMENT_FAILED, 'PayPal declined the payment. Your booking still holds.'],
    driver: [NOT_PAID, 'PayPal declined the payment. The passenger can try again.'],
  },
  payee: {
    tone: 'danger',
    payable: true,
    passenger: [
      PAYMENT_FAILED,
      'PayPal cannot pay this driver. Ask them to check their PayPal ID. Your booking still holds.',
    ],
    driver: ['PayPal cannot pay you', 'Check your PayPal ID, then ask the passenger to try again.'],
  },
  processing: {
    tone: 'info',
    passenger: ['Payment under way', 'PayPal is still processing it, so do not pay again.'],
    driver: ['Payment under way', 'The passenger has paid, and PayPal is still processing it.'],
  },
  held: {
    tone: 'accent',
    passenger: [
      'Payment on hold',
      'PayPal cannot pass it on until the driver checks their PayPal account. Do not pay again.',
    ],
    driver: [
      'Payment on hold',
      'The passenger has paid, but PayPal cannot pass it on. Check your PayPal ID and account.',
    ],
  },
  paid: {
    tone: 'success',
    passenger: ['Paid', 'Paid to the driver through PayPal.'],
    driver: ['Paid', 'Paid into your PayPal account.'],
  },
  refunded: {
    tone: 'muted',
    passenger: ['Refunded', 'The driver has sent your payment back.'],
    driver: ['Refunded', 'You have sent this payment back.'],
  },
};

function stateOf(payment) {
  if (!payment) return STATES.later;
  if (payment.processing) return payment.problem === 'payee' ? STATES.held : STATES.processing;
  return STATES[payment.status === 'failed' ? payment.problem : payment.status];
}

/** How a booking's payment stands, in words for one role. Pay Later has no payment. */
export function describePayment(payment, role) {
  const { tone, payable = false, [role]: words } = stateOf(payment);
  return { tone, payable, title: words[0], message: words[1] };
}

export const bookedQuoteOf = ({ quotes, bookedQuoteId }) =>
  quotes.find(({ id }) => id === bookedQuoteId);

/** Whether the driver of an upcoming booking has been suspended or deleted. */
export const hasLostDriver = (request) =>
  request.status === 'booked' && !bookedQuoteOf(request).driver.available;

/** Whether the passenger can start a payment for this request. */
export const canPay = (request) =>
  describePayment(request.payment, 'passenger').payable && bookedQuoteOf(request).driver.available;

/** 'capture' or 'cancel' when PayPal sends the payer to this address, and otherwise null. */
export function checkoutExit(url) {
  // The server's public address need not be the one that the app calls, so the path decides.
  const [address] = url.split(/[?#]/);
  if (address.endsWith(PAYPAL_RETURN_PATH)) return 'capture';
  return address.endsWith(PAYPAL_CANCEL_PATH) ? 'cancel' : null;
}
