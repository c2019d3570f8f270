import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  commonTerms,
  comparisonTable,
  distinctNames,
  fittingPrices,
  inLanguage,
  isLiveQuote,
  PAPER_STATES,
  paperFaultsOf,
  priceRangeLine,
  QUOTE_SORTS,
  QUOTE_STATUSES,
  quoteBadges,
  quoteChanges,
  quoteFits,
  rankQuotes,
  shortfallsOf,
  shortlistText,
  termsOf,
  unitPrice,
} from '../src/index.js';
import { forAll } from './support.js';

const TRIP = {
  type: 'transfer',
  fromName: 'Roma (RM)',
  toName: 'Positano (SA)',
  departAt: '2027-07-10T08:00:00.000Z',
  passengers: 4,
  luggage: 5,
  childSeats: 0,
};

function quote(id, euros, parts = {}) {
  const { stars = 0, reviews = 0, seats = 7, bags = 7, favourite = false, ...rest } = parts;
  const { insurance = 'valid', minute = 0, ...fields } = rest;
  return {
    id,
    priceCents: euros * 100,
    status: 'sent',
    sentAt: new Date(minute * 60_000).toISOString(),
    tollsIncluded: false,
    waitingMinutes: 0,
    childSeats: 0,
    kmIncluded: null,
    vehicleCount: 1,
    payLater: false,
    freeCancelHours: null,
    extraHourCents: null,
    extraKmCents: null,
    message: '',
    vehicle: { make: 'Mercedes-Benz', model: 'V-Class', seats, luggage: bags },
    driver: {
      displayName: `Driver ${id}`,
      ratingAvg: stars,
      ratingCount: reviews,
      recommendations: 0,
      favourite,
      languages: [],
    },
    papers: { professional_licence: 'valid', ncc_licence: 'valid', insurance },
    ...fields,
  };
}

const order = (quotes, view) => rankQuotes(quotes, TRIP, view).map(({ id }) => id);

const FIELD = [
  quote('small', 300, { seats: 3, stars: 5, reviews: 90, minute: 1 }),
  quote('uninsured', 350, { insurance: 'expires', minute: 2 }),
  quote('lucky', 480, { stars: 5, reviews: 1, minute: 3, favourite: true }),
  quote('proven', 500, { stars: 4.9, reviews: 40, minute: 4 }),
  quote('gone', 100, { status: 'withdrawn', stars: 5, reviews: 99, minute: 5 }),
];

test('each sort has its order, and a withdrawn quote is always last', () => {
  assert.deepEqual(order(FIELD), ['proven', 'lucky', 'uninsured', 'small', 'gone']);
  const sorted = (sort) => order(FIELD, { sort }).join(' ');
  assert.equal(sorted('price'), 'small uninsured lucky proven gone');
  assert.equal(sorted('rating'), 'small proven lucky uninsured gone');
  assert.equal(sorted('newest'), 'proven lucky uninsured small gone');
});

test('a better rating is worth some money, but not any money', () => {
  const plain = quote('plain', 400, { stars: 4.3, reviews: 40 });
  const star = (euros) => quote('star', euros, { stars: 4.9, reviews: 40 });
  assert.deepEqual(order([plain, star(420)]), ['star', 'plain']);
  assert.deepEqual(order([plain, star(520)]), ['plain', 'star']);
});

test('a driver without reviews ranks above a badly rated one, who is never "Best rated"', () => {
  const quotes = [quote('bad', 100, { stars: 1, reviews: 3 }), quote('new', 200)];
  assert.deepEqual(order(quotes, { sort: 'rating' }), ['new', 'bad']);
  assert.deepEqual(quoteBadges(quotes, TRIP).bestRated, []);
});

test('the glance counts the prices of live quotes that fit', () => {
  assert.deepEqual(fittingPrices(FIELD, TRIP), {
    prices: [35000, 48000, 50000],
    lowest: 35000,
    middle: 48000,
    highest: 50000,
  });
  assert.equal(fittingPrices(FIELD.slice(2), TRIP).middle, 49000);
  assert.equal(fittingPrices([FIELD[0]], TRIP).lowest, null);
});

test('the room of several vehicles adds up, and their papers are those of one', () => {
  const party = { ...TRIP, passengers: 38, luggage: 30 };
  const vans = (vehicleCount) => quote('a', 900, { seats: 8, vehicleCount });
  assert.ok(quoteFits(vans(5), party));
  assert.deepEqual(shortfallsOf(vans(4), party), ['6 seats short', '2 bag spaces short']);
  assert.equal(
    termsOf(vans(5), party)[0].value,
    '5 of this kind, with 40 seats · 35 bags in all. Papers are shown for one vehicle only',
  );
});

test('every term is said, also when it is left out', () => {
  const values = (one, trip = TRIP) =>
    Object.fromEntries(termsOf(one, trip).map(({ key, value }) => [key, value]));
  assert.deepEqual(values(quote('a', 100, { payNow: true })), {
    payment: 'May be asked in advance',
    tolls: 'Not included',
    waiting: 'None',
    cancellation: 'Not stated',
    childSeats: 'None',
    extraHour: 'Not stated',
    extraKm: 'Not stated',
  });
  const terms = { payLater: true, freeCancelHours: 0, extraHourCents: 4000, extraKmCents: 0 };
  const generous = quote('a', 100, { ...terms, kmIncluded: 1200 });
  const { payment, cancellation, distance, extraKm } = values(generous, { type: 'time' });
  assert.deepEqual(
    [payment, cancellation, distance, extraKm],
    ['After the trip', 'Until departure', '1,200 km', '€0'],
  );
  assert.equal(values(quote('a', 100, { paymentMode: 'pay_now' })).payment, 'In advance');
  assert.equal(
    inLanguage('it', () => values(generous).payment),
    'A fine viaggio',
  );
});

test('a term is common only when several quotes all state it alike', () => {
  const [a, b] = [30, 60].map((waitingMinutes) =>
    quote('a', 1, { waitingMinutes, payLater: true }),
  );
  const keys = (quotes) => commonTerms(quotes, TRIP).map(({ key }) => key);
  assert.deepEqual(keys([a, b]), ['payment']);
  assert.deepEqual(keys([a, b, quote('c', 1)]), []);
  assert.deepEqual(keys([a]), []);
});

test('each change between two versions is listed, papers too', () => {
  const before = quote('a', 400, { tollsIncluded: true });
  const after = quote('a', 380, { seats: 3, insurance: 'expires', message: 'Night rate' });
  assert.deepEqual(quoteChanges(before, { ...before, version: 2 }, TRIP), []);
  assert.deepEqual(
    quoteChanges(before, after, TRIP).map((one) => `${one.label}: ${one.before} → ${one.after}`),
    [
      'Total price: €400 → €380',
      'Room: 7 seats · 7 bags → 3 seats · 7 bags',
      'Insurance: Verified and valid → Expires before your trip',
      'Tolls and parking: Included → Not included',
      'Message: None → Night rate',
    ],
  );
});

test('long names that start alike keep what tells them apart', () => {
  const firm = (town) => `Autonoleggio Fratelli Esposito ${town}`;
  assert.deepEqual(distinctNames([firm('Sorrento'), firm('Positano'), 'Autonoleggio Neri'], 20), [
    '… Sorrento',
    '… Positano',
    'Autonoleggio Neri',
  ]);
  assert.deepEqual(distinctNames([firm('Bari'), firm('Bari')], 20), [firm('Bari'), firm('Bari')]);
});

test('rows on which all agree are marked alike, unless they agree on a fault', () => {
  const small = (euros, parts) => quote(`q${euros}`, euros, { seats: 3, ...parts });
  const table = comparisonTable(
    [small(1, { freeCancelHours: 48 }), small(2, { freeCancelHours: 2 })],
    TRIP,
  );
  const differing = table.filter(({ alike }) => !alike);
  assert.deepEqual(
    differing.map(({ key }) => key),
    ['price', 'seats', 'cancellation'],
  );
  assert.deepEqual(
    differing[2].cells.map(({ best }) => best),
    [false, true],
  );
});

test('the filters keep quotes that fit, those paid afterwards, and favourites', () => {
  assert.deepEqual(order([...FIELD, quote('later', 1, { payLater: true })], { payLater: true }), [
    'later',
  ]);
  assert.deepEqual(order(FIELD, { fitting: true }), ['proven', 'lucky', 'uninsured', 'gone']);
  assert.deepEqual(order(FIELD, { favourites: true }), ['lucky']);
});

test('badges pass over quotes that are too small or gone, and a lone quote has none', () => {
  assert.deepEqual(quoteBadges(FIELD, TRIP), { lowestPrice: ['uninsured'], bestRated: ['proven'] });
  assert.deepEqual(quoteBadges([FIELD[3]], TRIP), { lowestPrice: [], bestRated: [] });
  assert.deepEqual(quoteBadges([quote('a', 1), quote('b', 2)], TRIP).bestRated, []);
});

test('a quote names what it lacks', () => {
  const lacking = quote('a', 100, { seats: 3, bags: 3, insurance: 'no_expiry' });
  assert.deepEqual(shortfallsOf(lacking, { ...TRIP, childSeats: 1 }), [
    '1 seat short',
    '2 bag spaces short',
    '1 child seat short',
  ]);
  assert.deepEqual(paperFaultsOf(lacking), ['Insurance: Expiry not given']);
});

test('the unit price is for a person, or for an hour', () => {
  assert.equal(unitPrice(quote('a', 481), TRIP), '€120.25 a person');
  assert.equal(unitPrice(quote('a', 481), { ...TRIP, passengers: 1 }), null);
  assert.equal(unitPrice(quote('a', 270), { type: 'time', durationHours: 4.5 }), '€60 an hour');
});

test('the table marks the best and the faults of each row, and nothing when all are equal', () => {
  const quotes = [FIELD[0], FIELD[1], { ...FIELD[3], waitingMinutes: 60 }];
  const mark = ({ text, best, fault }) => `${text}${best ? '+' : ''}${fault ? '!' : ''}`;
  const rows = Object.fromEntries(
    comparisonTable(quotes, TRIP).map(({ label, cells }) => [label, cells.map(mark)]),
  );
  assert.deepEqual(rows['Total price'], ['€300', '€350', '€500']);
  assert.deepEqual(rows.Rating, ['★ 5.0 (90)', 'New', '★ 4.9 (40)+']);
  assert.deepEqual(rows['Seats (4 needed)'], ['3!', '7', '7']);
  assert.deepEqual(rows['Bags (5 needed)'], ['7', '7', '7']);
  assert.deepEqual(rows['Free waiting'], ['None', 'None', '60 min+']);
  assert.deepEqual(rows['Papers on the day'], [
    'Valid+',
    'Insurance: Expires before your trip!',
    'Valid+',
  ]);
});

test('the table gains rows for a time-based trip and for child seats', () => {
  const quotes = [quote('a', 240, { kmIncluded: 120, childSeats: 1 }), quote('b', 200)];
  const table = comparisonTable(quotes, { ...TRIP, type: 'time', durationHours: 4, childSeats: 1 });
  const row = (name, field) =>
    table.find(({ label }) => label === name).cells.map((cell) => cell[field]);
  assert.deepEqual(row('Total price', 'note'), ['€60 an hour', 'Does not fit']);
  assert.deepEqual(row('Distance included', 'text'), ['120 km', 'Not stated']);
  assert.deepEqual(row('Child seats (1 needed)', 'fault'), [false, true]);
});

test('several accepted quotes give a range of prices', () => {
  const line = (...prices) => priceRangeLine(prices.map((euros) => quote('a', euros)));
  assert.equal(line(480), null);
  assert.equal(line(540, 480, 500), 'You will pay one of these: €480 to €540');
  assert.equal(line(480, 480), 'You will pay one of these: €480');
});

test('the shortlist holds the live quotes, with every term, warning and message', () => {
  const terms = { tollsIncluded: true, waitingMinutes: 60, payLater: true, freeCancelHours: 24 };
  const driver = { ...FIELD[3].driver, languages: ['it', 'en'] };
  const proven = { ...FIELD[3], ...terms, driver, message: '€80 night surcharge\n2. €1' };
  const trip = { ...TRIP, stops: [{ name: 'Pompei (NA)', waitMinutes: 150 }] };
  const [head, first, second, foot] = shortlistText([FIELD[4], proven, FIELD[1]], trip).split(
    '\n\n',
  );

  assert.match(
    head,
    /When: Sat 10 Jul 2027, 10:00.*Stop 1: Pompei \(NA\) · 2 h 30 wait.*4 people/s,
  );
  assert.equal(
    first,
    `1. €500: Driver proven, ★ 4.9 (40)
   Mercedes-Benz V-Class · 7 seats · 7 bags
   Licences and insurance verified, valid on 10 Jul
   Pay after the trip
   Tolls and parking included
   60 min free waiting
   Free cancellation up to 24 h before
   No child seats
   Price of an extra hour not stated
   Price of an extra km not stated
   Speaks Italian and English
   Driver’s message: €80 night surcharge
   2. €1`,
  );
  assert.match(
    second,
    /^2\. €350.*Insurance: Expires before your trip.*Tolls and parking not included/s,
  );
  assert.equal(
    foot,
    'Prices are totals for the trip, VAT included, and can change until accepted.',
  );
});

const between = (min, max) => fc.integer({ min, max });
const anyQuotes = fc
  .array(
    fc.record({
      euros: between(1, 12),
      stars: between(1, 5),
      reviews: between(0, 50),
      seats: between(2, 6),
      bags: between(3, 7),
      minute: between(0, 3),
      insurance: fc.constantFrom(...PAPER_STATES),
      status: fc.constantFrom('sent', ...QUOTE_STATUSES),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((all) => all.map(({ euros, ...parts }, index) => quote(`q${index}`, euros * 50, parts)));
const anyView = fc.record({ sort: fc.constantFrom(...Object.keys(QUOTE_SORTS)) });

test('the ranking keeps every quote, whatever order they came in', () => {
  forAll(anyQuotes, anyView, (quotes, view) => {
    assert.deepEqual(order(quotes, view).sort(), quotes.map(({ id }) => id).sort());
    assert.deepEqual(order([...quotes].reverse(), view), order(quotes, view));
  });
});

test('one more quote never changes the order of the others', () => {
  forAll(anyQuotes, anyView, ([extra, ...others], view) => {
    const withExtra = order([extra, ...others], view).filter((id) => id !== extra.id);
    assert.deepEqual(withExtra, order(others, view));
  });
});

test('a lower price never lowers a quote', () => {
  forAll(anyQuotes, anyView, ([first, ...others], view) => {
    const place = (own) => order([own, ...others], view).indexOf(first.id);
    assert.ok(place({ ...first, priceCents: first.priceCents - 2500 }) <= place(first));
  });
});

test('badges go only to live quotes that fit, and none of those is cheaper than the lowest', () => {
  forAll(anyQuotes, (quotes) => {
    const eligible = quotes.filter((one) => isLiveQuote(one.status) && quoteFits(one, TRIP));
    const { lowestPrice, bestRated } = quoteBadges(quotes, TRIP);
    const find = (id) => eligible.find((one) => one.id === id);
    assert.ok([...lowestPrice, ...bestRated].every(find));
    for (const id of lowestPrice) {
      assert.ok(eligible.every(({ priceCents }) => priceCents >= find(id).priceCents));
    }
  });
});
