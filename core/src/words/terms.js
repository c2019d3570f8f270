import {
  paperFaults,
  papersValid,
  paymentTime,
  quoteRoom,
  quoteShortfalls,
} from '../comparison/fit.js';
import { formatNumber, phrase, say } from '../language.js';
import { formatPrice } from '../money.js';
import { italianDay } from '../time.js';
import { languagesLine } from './languages.js';
import { documentName } from './papers.js';
import { formatRating } from './rating.js';
import { formatDay } from './time.js';
import { bagsLine, childSeatsLine } from './trip.js';

// What one quote offers for one trip, in the words that every screen and e-mail uses.

const offered = (value, line, brief = line) => ({ stated: true, value, line, brief });
const lacking = (value, line, brief = line) => ({ stated: false, value, line, brief });
const unstated = (line) => lacking(say('Not stated'), line);

function tolls({ tollsIncluded }) {
  if (tollsIncluded) {
    return offered(say('Included'), say('Tolls and parking included'), say('Tolls included'));
  }
  const extra = lacking(
    say('Not included'),
    say('Tolls and parking not included'),
    say('Tolls extra'),
  );
  return { ...extra, caution: true };
}

function waiting({ waitingMinutes: minutes }) {
  if (!minutes) return lacking(say('None'), say('No free waiting'));
  return offered(
    say('{minutes} min', { minutes }),
    say('{minutes} min free waiting', { minutes }),
    say('{minutes} min wait', { minutes }),
  );
}

function childSeats({ childSeats: count }) {
  if (!count) return lacking(say('None'), say('No child seats'));
  return offered(String(count), childSeatsLine(count));
}

/** The road is an estimate, so it must be this many times the km included to call them too few. */
const ROAD_MARGIN = 1.1;

function distance({ kmIncluded }, { route }) {
  if (!kmIncluded) return unstated(say('Distance included not stated'));
  const km = formatNumber(kmIncluded);
  if (!route || route.km <= kmIncluded * ROAD_MARGIN) {
    return offered(say('{km} km', { km }), say('Up to {km} km', { km }));
  }
  const values = { km, road: formatNumber(Math.round(route.km)) };
  const tooFew = offered(
    say('{km} km of about {road}', values),
    say('Only {km} km included, and the road is about {road} km', values),
    say('Only {km} km of about {road}', values),
  );
  return { ...tooFew, caution: true };
}

function extraHour({ extraHourCents = null }) {
  if (extraHourCents === null) return unstated(say('Price of an extra hour not stated'));
  const price = formatPrice(extraHourCents);
  return offered(price, say('Extra hour {price}', { price }));
}

function extraKm({ extraKmCents = null }) {
  if (extraKmCents === null) return unstated(say('Price of an extra km not stated'));
  const price = formatPrice(extraKmCents);
  return offered(price, say('Extra km {price}', { price }));
}

function payment(quote) {
  switch (paymentTime(quote)) {
    case 'after':
      return offered(say('After the trip'), say('Pay after the trip'), say('Pay after'));
    case 'advance':
      return offered(say('In advance'), say('Pay in advance'));
    case 'either':
      return lacking(say('May be asked in advance'), say('Payment may be asked in advance'));
    default:
      return unstated(say('When to pay not stated'));
  }
}

function cancellation({ freeCancelHours: hours = null }) {
  if (hours === null) return unstated(say('Free cancellation not stated'));
  if (!hours) return offered(say('Until departure'), say('Free cancellation until departure'));
  return offered(
    say('Up to {hours} h before', { hours }),
    say('Free cancellation up to {hours} h before', { hours }),
    say('Free cancellation {hours} h', { hours }),
  );
}

function vehicles(quote) {
  const values = { count: quote.vehicleCount, room: roomLine(quote) };
  return offered(
    say('{count} of this kind, with {room}. Papers are shown for one vehicle only', values),
    say('Papers are shown for one vehicle only'),
    say('{count} vehicles', values),
  );
}

const TERMS = {
  vehicles: {
    label: phrase('Vehicles'),
    words: vehicles,
    applies: (quote) => quote.vehicleCount > 1,
  },
  payment: { label: phrase('When to pay'), words: payment },
  tolls: { label: phrase('Tolls and parking'), words: tolls },
  waiting: { label: phrase('Free waiting'), words: waiting },
  cancellation: { label: phrase('Free cancellation'), words: cancellation },
  childSeats: { label: phrase('Child seats'), words: childSeats },
  distance: {
    label: phrase('Distance included'),
    words: distance,
    applies: (quote, trip) => trip.type === 'time' || quote.kmIncluded > 0,
  },
  extraHour: { label: phrase('Extra hour'), words: extraHour },
  extraKm: { label: phrase('Extra km'), words: extraKm },
};

/**
 * Every term of a quote as `{key, label, value, stated, line, brief}`. `stated` is false for what is
 * not included or not stated. `line` says label and value in one phrase, and `brief` in a few words.
 * The usual surprises on the bill carry `caution`: tolls left out, and fewer km than the road has.
 */
export const termsOf = (quote, trip) =>
  Object.entries(TERMS)
    .filter(([, { applies }]) => applies?.(quote, trip) ?? true)
    .map(([key, { label, words }]) => ({ key, label: label(), ...words(quote, trip) }));

/** Whether a term is one that speaks for its quote. */
export const isBenefit = ({ stated, caution }) => stated && !caution;

export const vehicleName = ({ make, model }) => `${make} ${model}`;

export const vehicleRoom = ({ seats, luggage }) =>
  `${say('{seats, plural, one {# seat} other {# seats}}', { seats })} · ${bagsLine(luggage)}`;

const times = ({ vehicleCount }, name) => (vehicleCount > 1 ? `${vehicleCount} × ${name}` : name);

/** "Mercedes-Benz V-Class", or "3 × Mercedes-Benz V-Class". */
export const vehiclesLine = (quote) => times(quote, vehicleName(quote.vehicle));

/** The same without the make. */
export const modelsLine = (quote) => times(quote, quote.vehicle.model);

/** "7 seats · 7 bags", or for several vehicles "21 seats · 21 bags in all". */
export function roomLine(quote) {
  const room = vehicleRoom(quoteRoom(quote));
  return quote.vehicleCount > 1 ? say('{room} in all', { room }) : room;
}

/** The price for each hour of a time-based trip, or each person of a party; null for one person. */
export function unitPrice({ priceCents }, { type, durationHours, passengers }) {
  const each = (units) => ({ price: formatPrice(Math.round(priceCents / units)) });
  if (type === 'time') return say('{price} an hour', each(durationHours));
  return passengers > 1 ? say('{price} a person', each(passengers)) : null;
}

const SHORTFALLS = {
  seats: (values) => say('{count, plural, one {# seat short} other {# seats short}}', values),
  bags: (values) =>
    say('{count, plural, one {# bag space short} other {# bag spaces short}}', values),
  child_seats: (values) =>
    say('{count, plural, one {# child seat short} other {# child seats short}}', values),
};

/** "1 seat short", for each way in which a quote is too small for the party. */
export const shortfallsOf = (quote, trip) =>
  quoteShortfalls(quote, trip).map(({ code, values }) => SHORTFALLS[code](values));

const PAPER_WORDS = {
  valid: phrase('Verified and valid'),
  unchecked: phrase('Not checked'),
  no_expiry: phrase('Expiry not given'),
  expires: phrase('Expires before your trip'),
};

/** One of `PAPER_STATES`, as the passenger reads it. */
export const paperVerdict = (state) => PAPER_WORDS[state]();

/** "Insurance: Expires before your trip", for each paper that does not hold on the day of travel. */
export const paperFaultsOf = (quote) =>
  paperFaults(quote).map(
    ({ code, values }) => `${documentName(values.type)}: ${paperVerdict(code)}`,
  );

export const papersValidLine = ({ departAt, returnAt }) =>
  say('Licences and insurance verified, valid on {day}', {
    day: formatDay(italianDay(returnAt ?? departAt), 'short'),
  });

/** The line that vouches for the papers, or one for each that fails. */
export const papersLines = (quote, trip) =>
  papersValid(quote) ? [papersValidLine(trip)] : paperFaultsOf(quote);

/** "★ 4.9 (31)", or "New" for a driver without reviews. */
export const ratingLine = ({ ratingAvg, ratingCount }) =>
  ratingCount ? `★ ${formatRating(ratingAvg)} (${ratingCount})` : say('New');

/** "Speaks English and Italian", or null for a driver who lists no language. */
export const speaksLine = ({ languages }) =>
  languages?.length ? say('Speaks {languages}', { languages: languagesLine(languages) }) : null;

export const recommendedLine = ({ recommendations: count }) =>
  count
    ? say(
        '{count, plural, one {Recommended by # hotel or agency} other {Recommended by # hotels and agencies}}',
        { count },
      )
    : null;
