import {
  inclusionsOf,
  formatHours,
  formatItalianTime,
  formatPrice,
  partySummary,
  tripTitle,
} from '#core';
import { address } from './views.js';

const joined = (...parts) => parts.filter(Boolean).join(' · ');
const heading = (request) => `${tripTitle(request)}, ${formatItalianTime(request.departAt)}`;

const linkFor = ({ publicUrl }, user, request) => ({
  label: 'Open the booking',
  url: `${publicUrl}/app/${user.role === 'driver' ? 'offers' : 'requests'}/${request.id}`,
});

const PAYMENT_TERMS = {
  pay_now: {
    passenger: 'In advance with PayPal. Open the booking and choose "Pay now"',
    driver: 'In advance, to your PayPal ID',
  },
  pay_later: {
    passenger: 'To the driver, after the service',
    driver: 'From the passenger, after the service',
  },
};

const bookingFacts = (request, quote) => [
  ['Departure', address(request.fromDetail, request.fromName)],
  ['Arrival', address(request.toDetail, request.toName)],
  ['Duration', request.durationHours && formatHours(request.durationHours)],
  ['When', `${formatItalianTime(request.departAt)} (Italian time)`],
  ['Party', partySummary(request)],
  ['Flight or train', request.travelNumber],
  ['Guest', joined(request.guestName, request.guestPhone)],
  ['Note', request.note],
  ['Vehicle', `${quote.vehicleMake} ${quote.vehicleModel}`],
  ['Price', `${formatPrice(quote.priceCents)} in total, VAT included`],
  ['Included', joined(...inclusionsOf(quote))],
  ["Driver's message", quote.message],
];

/** The two mails of a booking, for the outbox. */
export const confirmationMails = (settings, { request, quote, passenger, driver }) =>
  [
    [passenger, driver, 'Driver'],
    [driver, passenger, 'Passenger'],
  ].map(([reader, other, otherLabel]) => ({
    to: reader.email,
    aboutUserId: other.id,
    subject: `Booking confirmed: ${heading(request)}`,
    intro: `Hello ${reader.displayName}, this trip is booked.`,
    facts: [
      ...bookingFacts(request, quote),
      ['Payment', PAYMENT_TERMS[quote.paymentMode][reader.role]],
      [otherLabel, joined(other.displayName, other.phone, other.email)],
    ],
    closing: 'The booking binds you both. Agree any change directly, by phone, e-mail or chat.',
    link: linkFor(settings, reader, request),
  }));

const STRANDED = {
  passenger: {
    who: 'driver',
    advice:
      'Do not count on this trip, and do not pay for it. ' +
      'Open the booking and choose "Repeat" to ask other drivers for a quote.',
  },
  driver: { who: 'passenger', advice: 'Do not count on this trip going ahead.' },
};

/** For the party that is left when the other is no longer available. It names no person. */
export function strandedMail(settings, reader, request) {
  const { who, advice } = STRANDED[reader.role];
  return {
    to: reader.email,
    subject: `Your ${who} is no longer available: ${heading(request)}`,
    intro: `The ${who} of your booking ${heading(request)} (Italian time) is no longer available on Private Driver.`,
    closing: advice,
    link: linkFor(settings, reader, request),
  };
}
