import { phrase, refundAdvice } from '#core';
import { bookingMail, tripName, tripUrl } from './tripMail.js';

// The mails that say a trip is not what its reader believes. They always go, and name no person.

const CHOOSE = phrase(
  'Open the booking and choose Keep or Release. If you do not choose, it is released at departure.',
);

/** For each piece of news, the mail to each role. `values` has the `trip`. */
const HOLD_NEWS = {
  stranded: {
    passenger: (values) => ({
      subject: phrase('Your driver is no longer available: {trip}', values),
      intro: phrase(
        'The driver of your booking {trip} (Italian time) is no longer available on Private Driver. The booking is on hold.',
        values,
      ),
      closing: phrase(
        'Do not count on this trip, and do not pay for it. Open the booking to release it, or choose "Repeat" to ask other drivers for a quote.',
      ),
    }),
    driver: (values) => ({
      subject: phrase('Your passenger is no longer available: {trip}', values),
      intro: phrase(
        'The passenger of your booking {trip} (Italian time) is no longer available on Private Driver. The booking is on hold.',
        values,
      ),
      closing: phrase('Do not count on this trip going ahead. Open the booking to release it.'),
    }),
  },
  unapproved: {
    driver: (values) => ({
      subject: phrase('Booking on hold: {trip}', values),
      intro: phrase(
        'Your approval has been withdrawn, so your booking {trip} (Italian time) is on hold.',
        values,
      ),
      closing: phrase(
        'Do not drive this trip unless you are approved again and the passenger keeps the booking.',
      ),
    }),
  },
  returned: {
    passenger: (values) => ({
      subject: phrase('Your driver is available again: {trip}', values),
      intro: phrase('Your booking {trip} (Italian time) stays on hold until you choose.', values),
      closing: CHOOSE,
    }),
    driver: (values) => ({
      subject: phrase('Your passenger is available again: {trip}', values),
      intro: phrase('Your booking {trip} (Italian time) stays on hold until you choose.', values),
      closing: CHOOSE,
    }),
  },
  awaiting: {
    anyone: (values) => ({
      subject: phrase('Booking on hold: {trip}', values),
      intro: phrase(
        'Your booking {trip} (Italian time) was put on hold while your account was unavailable.',
        values,
      ),
      closing: phrase(
        'The other party now chooses whether to keep it. Until then, do not count on it.',
      ),
    }),
  },
  kept: {
    anyone: (values) => ({
      subject: phrase('Booking kept: {trip}', values),
      intro: phrase('Your booking {trip} (Italian time) is no longer on hold.', values),
      closing: phrase('It binds you both again, on the terms that were confirmed.'),
    }),
  },
};

export function holdMail({ settings }, kind, reader, request) {
  const words = HOLD_NEWS[kind][reader.role] ?? HOLD_NEWS[kind].anyone;
  return { ...bookingMail(settings, reader, request), ...words({ trip: tripName(request) }) };
}

export function releaseMail({ settings }, reader, request, payment) {
  const values = { trip: tripName(request) };
  const mayBePaid = payment?.status === 'paid' || payment?.processing;
  return {
    ...bookingMail(settings, reader, request),
    subject: phrase('Booking released: {trip}', values),
    intro: phrase(
      'Your booking {trip} (Italian time) was on hold and has been released. It no longer binds either of you.',
      values,
    ),
    closing: mayBePaid ? () => refundAdvice(reader.role) : null,
  };
}

/** For a passenger whose acceptance has ended with one of the driver's papers. */
export function papersMail({ settings }, passenger, request) {
  const values = { trip: tripName(request) };
  return {
    ...bookingMail(settings, passenger, request),
    subject: phrase('Check a quote that you accepted: {trip}', values),
    intro: phrase(
      'A licence or the insurance of a driver whose quote you accepted is no longer verified as valid for {trip} (Italian time).',
      values,
    ),
    closing: phrase('Your acceptance no longer holds. Accept that quote again, or choose another.'),
    link: { label: phrase('Open the request'), url: tripUrl(settings, passenger, request) },
  };
}
