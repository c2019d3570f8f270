import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as contracts from '../src/contracts/index.js';
import { forAll } from './support.js';

const { driverProfileBody, messageBody, profileBody, quoteBody, requestBody, reviewBody } =
  contracts;

const clientKey = '6f1d3c1e-8d0a-4b53-9a57-0c2f6f6f2a11';
const transfer = {
  clientKey,
  type: 'transfer',
  fromPlaceId: '058091',
  toPlaceId: '065100',
  passengers: 2,
  luggage: 0,
  departAt: '2027-07-10T10:00:00+02:00',
  target: 'province',
  targetCode: '058',
};

/** Asserts that one field of an otherwise good body takes the `good` values and no `bad` one. */
function assertField(schema, body, field, { good, bad }) {
  const faults = (value) =>
    schema.safeParse({ ...body, [field]: value }).error?.issues.map(({ path }) => path[0]) ?? [];
  for (const value of good) assert.deepEqual(faults(value), [], `${field}: ${value}`);
  for (const value of bad) assert.deepEqual([...new Set(faults(value))], [field], `${value}`);
}

test('an e-mail address is trimmed and lower-cased', () => {
  const { codeRequestBody } = contracts;
  assert.equal(codeRequestBody.parse({ email: 'Anna@Example.com ' }).email, 'anna@example.com');
  assertField(codeRequestBody, {}, 'email', {
    good: ["d'angelo+taxi@example.co.uk"],
    bad: ['', 'anna', 'anna@example', 'a@example.com\r\nBcc: b@example.com', null],
  });
});

test('a phone number is stored in international form, Italian by default', () => {
  const stored = {
    '333 123 4567': '+393331234567',
    '+39 333-1234567': '+393331234567',
    '0039 06 1234567': '+39061234567',
    '+1 (212) 555-0100': '+12125550100',
    ' ': null,
  };
  for (const [phone, expected] of Object.entries(stored)) {
    assert.equal(profileBody.parse({ phone }).phone, expected);
  }
  assertField(profileBody, {}, 'phone', { good: [undefined], bad: ['12', 'call me', 3331234567] });
});

test('a password has 8 to 128 characters and keeps its blanks', () => {
  assert.equal(contracts.password.parse(' secret '), ' secret ');
  assertField(contracts.passwordBody, {}, 'password', {
    good: ['x'.repeat(8), 'x'.repeat(128)],
    bad: ['x'.repeat(7), 'x'.repeat(129)],
  });
});

test('a pasted code may hold blanks and dashes', () => {
  assertField(contracts.codeVerifyBody, { email: 'anna@example.com' }, 'code', {
    good: ['012345', ' 012 345\n', '012-345'],
    bad: ['12345', '1234567', 'abcdef'],
  });
});

test('nobody signs up as an administrator', () => {
  const body = { email: 'anna@example.com', password: 'long enough', displayName: 'Anna' };
  assertField(contracts.signUpBody, body, 'role', { good: ['driver', null], bad: ['admin'] });
});

test('a PayPal ID is an e-mail address or a merchant ID, in any case', () => {
  const read = (paypalId) => driverProfileBody.parse({ paypalId }).paypalId;
  assert.equal(read(' Driver@Example.com '), 'driver@example.com');
  assert.equal(read('abcdefgh23456'), 'ABCDEFGH23456');
  assert.equal(read(''), null);
  assert.throws(() => read('paypal.me/driver'), /PayPal e-mail address/);
});

test('a request keeps to the limits of the form', () => {
  const check = (field, good, bad) => assertField(requestBody, transfer, field, { good, bad });
  check('passengers', [1, 50], [0, 51, 1.5, '2', null]);
  check('luggage', [0, 50], [-1, 51]);
  check('note', [null, '', 'x'.repeat(500)], ['x'.repeat(501), 'a\0b', 'a\uD800']);
  check('departAt', ['2027-07-10T08:00:00.000Z'], ['2027-07-10T10:00', '2027-02-30T10:00:00Z']);
  check('toPlaceId', [], [undefined, '']);
  check('type', [], ['shuttle']);
  check('clientKey', [clientKey.toUpperCase()], ['1', undefined]);
  assertField(requestBody, { ...transfer, type: 'time' }, 'durationHours', {
    good: [1, 1.5, 24],
    bad: [0.5, 1.25, 24.5, undefined],
  });
});

test('a price is whole cents from €1 to €50,000', () => {
  assertField(quoteBody, { vehicleId: 'van' }, 'priceCents', {
    good: [100, 5_000_000],
    bad: [99, 5_000_001, 120.5, '12000', NaN],
  });
});

test('a review has 1 to 5 whole stars', () => {
  assertField(reviewBody, {}, 'stars', { good: [1, 5], bad: [0, 6, 4.5, undefined] });
});

test('markup, quotes, line breaks and emoji stay as typed', () => {
  const message = { clientKey, requestId: 'request', driverId: 'driver' };
  const text = '<b>"Ciao"</b> & l’Aquila\n🚐';
  assert.equal(messageBody.parse({ ...message, text }).text, text);
  assertField(messageBody, message, 'text', {
    good: ['x'.repeat(1000)],
    bad: [' \n', 'x'.repeat(1001)],
  });
});

test('whatever a field holds, a body is read or refused in words of our own', () => {
  const bodies = Object.entries(contracts).filter(([name]) => /(Body|Fields)$/.test(name));
  for (const [name, schema] of bodies) {
    const fields = (schema.options ?? [schema]).flatMap(({ shape }) => Object.keys(shape));
    forAll(fc.constantFrom(...fields), fc.jsonValue({ maxDepth: 1 }), (field, value) => {
      const { error } = schema.safeParse({ ...transfer, [field]: value });
      for (const { message } of error?.issues ?? []) {
        assert.doesNotMatch(message, /^(Invalid|Too) /, `${name}.${field}`);
      }
    });
  }
});

test('an object that looks like text is refused, not called', () => {
  assert.ok(reviewBody.safeParse({ stars: 5, text: { trim: 1 } }).error);
  assert.ok(profileBody.safeParse({ phone: { trim: 1 } }).error);
});

test('a departure may leave out its seconds, but not its offset', () => {
  const reads = (departAt) => requestBody.safeParse({ ...transfer, departAt });
  for (const departAt of ['2027-07-10T10:00+02:00', '2027-07-10T08:00Z']) {
    assert.equal(Date.parse(reads(departAt).data.departAt), Date.parse(transfer.departAt));
  }
  for (const departAt of ['2027-07-10T10:00', '2027-02-30T10:00Z', 5]) {
    assert.equal(reads(departAt).error.issues[0].message, 'Choose a date and time');
  }
});
