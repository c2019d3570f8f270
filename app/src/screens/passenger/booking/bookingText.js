import { t } from '@lingui/core/macro';
import { formatPrice } from '@private-driver/core/money';
import { formatPhone } from '@private-driver/core/phone';
import { paymentLine } from '@private-driver/core/words/payments';
import { termsOf, vehiclesLine } from '@private-driver/core/words/terms';
import { partySummary, tripFacts } from '@private-driver/core/words/trip';
import { bookedQuoteOf } from './bookedQuote';

/** The terms that matter at the kerb and say nothing of money. A missing child seat is one. */
const mattersAtKerb = ({ key, stated }, request) =>
  key === 'childSeats' ? stated || request.childSeats > 0 : key === 'waiting' && stated;

const paragraph = (facts) =>
  facts
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');

/** A booking as a message for the person who travels. */
export function bookingText(request, { withPrice }) {
  const quote = bookedQuoteOf(request);
  const { driver, vehicle } = quote;
  const terms = termsOf(quote, request)
    .filter((term) => withPrice || mattersAtKerb(term, request))
    .map(({ label, value }) => [label, value]);
  const price = [
    [t`Total, VAT included`, formatPrice(quote.priceCents)],
    [t`Payment`, request.payment && paymentLine(request.payment)],
  ];

  return [
    t`Your car with driver is booked`,
    paragraph([
      [t`Guest`, request.guestName],
      ...tripFacts(request),
      [t`Flight or train`, request.travelNumber],
      [t`Party`, partySummary(request)],
    ]),
    paragraph([
      [t`Driver`, driver.displayName],
      [t`Phone`, formatPhone(driver.phone)],
      [t`Vehicle`, vehiclesLine(quote)],
      [t`Plate`, vehicle.plate],
    ]),
    paragraph(withPrice ? [...price, ...terms, [t`Driver’s message`, quote.message]] : terms),
  ]
    .filter(Boolean)
    .join('\n\n');
}
