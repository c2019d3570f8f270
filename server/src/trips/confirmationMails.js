import { formatPrice, partySummary, phrase, say, termsOf, tripFacts, vehiclesLine } from '#core';
import { calendarFile } from './calendar.js';
import { tripOf } from './rows.js';
import { bookingMail, tripName } from './tripMail.js';
import { showQuote, showWholeTrip } from './views.js';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const WHO_PAYS = {
  pay_now: {
    passenger: phrase('In advance with PayPal. Open the booking and choose "Pay now"'),
    driver: phrase('In advance, to your PayPal ID'),
  },
  pay_later: {
    passenger: phrase('To the driver, after the service'),
    driver: phrase('From the passenger, after the service'),
  },
};
const PARTY_NAMES = { passenger: phrase('Passenger'), driver: phrase('Driver') };

const bookingFacts = (trip, quote, plate, reader, other) =>
  [
    ...tripFacts(trip),
    [say('Party'), partySummary(trip)],
    [say('Flight or train'), trip.travelNumber],
    [say('Guest'), joined(trip.guestName, trip.guestPhone)],
    [say('Note'), trip.note],
    [say('Vehicle'), vehiclesLine(quote)],
    [say('Plate'), plate],
    [say('Price'), say('{price} in total, VAT included', { price: formatPrice(quote.priceCents) })],
    ...termsOf(quote, trip)
      .filter(({ key }) => key !== 'payment')
      .map(({ label, value }) => [label, value]),
    [say('Driver’s message'), quote.message],
    [say('Payment'), WHO_PAYS[quote.paymentMode][reader.role]()],
    [PARTY_NAMES[other.role](), joined(other.displayName, other.phone, other.email)],
  ].filter(([, value]) => value);

/** The two mails of a booking, for the outbox. */
export function confirmationMails(context, { request, plate, passenger, driver, ...booking }) {
  const trip = showWholeTrip(tripOf(request), request.status);
  const quote = showQuote(booking.quote, request.id, request.status);
  return [
    [passenger, driver],
    [driver, passenger],
  ].map(([reader, other]) => {
    const facts = () => bookingFacts(trip, quote, plate, reader, other);
    const asLines = () =>
      facts()
        .map((pair) => pair.join(': '))
        .join('\n');
    return {
      ...bookingMail(context.settings, reader, request),
      aboutUserId: other.id,
      subject: phrase('Booking confirmed: {trip}', { trip: tripName(request) }),
      intro: phrase('Hello {name}, this trip is booked.', { name: reader.displayName }),
      facts,
      closing: phrase(
        'The booking binds you both. Agree any change directly, by phone, e-mail or chat.',
      ),
      attachments: [calendarFile(context, reader, request, asLines)],
    };
  });
}
