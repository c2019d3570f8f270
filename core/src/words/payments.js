import { phrase } from '../language.js';
import { paymentState } from '../payment.js';

// How a payment stands, in the words of the app and of the pages that PayPal returns to.

const PAY_LATER = phrase('Pay later');
const FAILED = phrase('Payment failed – retry');
const NOT_PAID = phrase('Not paid yet');
const CHECKING = phrase('Payment being checked');
const UNDER_WAY = phrase('Payment under way');
const HELD = phrase('Payment on hold');
const DISPUTED = phrase('Payment disputed');
const PAID = phrase('Paid');
const REFUNDED = phrase('Refunded');

/** Each role reads a `[title, message]`. `page` is the title of a page, where it differs. */
const WORDS = {
  later: {
    passenger: [PAY_LATER, phrase('Pay the driver directly after the trip.')],
    driver: [PAY_LATER, phrase('The passenger pays you directly after the trip.')],
  },
  due: {
    passenger: [
      phrase('Payment due'),
      phrase('The driver asks for payment in advance, through PayPal.'),
    ],
    driver: [NOT_PAID, phrase('The passenger has been asked to pay through PayPal.')],
    page: NOT_PAID,
  },
  cancelled: {
    passenger: [FAILED, phrase('The payment was cancelled. Your booking still holds.')],
    driver: [NOT_PAID, phrase('The passenger cancelled the payment, and can try again.')],
    page: phrase('Payment cancelled'),
  },
  declined: {
    passenger: [FAILED, phrase('PayPal declined the payment. Your booking still holds.')],
    driver: [NOT_PAID, phrase('PayPal declined the payment. The passenger can try again.')],
  },
  payee: {
    passenger: [
      FAILED,
      phrase(
        'PayPal cannot pay this driver. Ask them to check their PayPal ID. Your booking still holds.',
      ),
    ],
    driver: [
      phrase('PayPal cannot pay you'),
      phrase('Check your PayPal ID, then ask the passenger to try again.'),
    ],
  },
  checking: {
    passenger: [
      CHECKING,
      phrase('It may have gone through, and PayPal has not said yet. Do not pay another way.'),
    ],
    driver: [
      CHECKING,
      phrase('The passenger may have paid, and PayPal has not said yet. Do not ask for it again.'),
    ],
  },
  processing: {
    passenger: [UNDER_WAY, phrase('PayPal is still processing it, so do not pay again.')],
    driver: [UNDER_WAY, phrase('The passenger has paid, and PayPal is still processing it.')],
  },
  held: {
    passenger: [
      HELD,
      phrase(
        'PayPal cannot pass it on until the driver checks their PayPal account. Do not pay again.',
      ),
    ],
    driver: [
      HELD,
      phrase(
        'The passenger has paid, but PayPal cannot pass it on. Check your PayPal ID and account.',
      ),
    ],
  },
  disputed: {
    passenger: [
      DISPUTED,
      phrase(
        'PayPal holds the money until the dispute is decided. Follow it in your PayPal account.',
      ),
    ],
    driver: [
      DISPUTED,
      phrase(
        'The passenger has disputed it, and PayPal holds the money. Answer in your PayPal account.',
      ),
    ],
  },
  paid: {
    passenger: [PAID, phrase('Paid to the driver through PayPal.')],
    driver: [PAID, phrase('Paid into your PayPal account.')],
    page: phrase('Payment received'),
  },
  refunded: {
    passenger: [REFUNDED, phrase('The driver has sent your payment back.')],
    driver: [REFUNDED, phrase('You have sent this payment back.')],
  },
};

/** `{title, message}` of a booking's payment for one role. Pay Later has no payment. */
export function paymentWords(payment, role) {
  const [title, message] = WORDS[paymentState(payment)][role];
  return { title: title(), message: message() };
}

/** "Paid", "Payment due", "Pay later": short enough for a row of a list. */
export const paymentLine = (payment, role = 'passenger') => paymentWords(payment, role).title;

/** The same for the page on which a payer comes back from PayPal. */
export function returnPageWords(payment) {
  const { title, message } = paymentWords(payment, 'passenger');
  return { title: WORDS[paymentState(payment)].page?.() ?? title, message };
}

const REFUND_ADVICE = {
  passenger: phrase(
    'To get your money back, ask the driver to refund it in PayPal. If you cannot reach them, report the payment in your PayPal account’s Resolution Centre.',
  ),
  driver: phrase('Refund the passenger from the payment’s page in your PayPal account.'),
};

/** How the money of a released booking goes back. */
export const refundAdvice = (role) => REFUND_ADVICE[role]();
