import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone, readPhone, withCountry } from '../src/phone.js';

test('a phone number is shown in groups, with its country code', () => {
  assert.equal(formatPhone('+393331234567'), '+39 333 123 4567');
  assert.equal(formatPhone('+12025550149'), '+1 202 555 0149');
  assert.equal(formatPhone('06 1234567'), '+39 06 123 4567');
});

test('what is not a phone number is left as it is', () => {
  assert.deepEqual([null, '', 'soon'].map(formatPhone), [null, '', 'soon']);
});

test('a number without a country code is Italian only if Italy uses it', () => {
  for (const typed of ['(212) 555-0100', '07700 900123', '447700900123', '123456', '+39']) {
    assert.equal(readPhone(typed), null, typed);
  }
  for (const typed of [
    '333 123 4567',
    '\u202a+39 333\u200e123 4567\u202c',
    '＋３９３３３１２３４５６７',
  ]) {
    assert.equal(readPhone(typed), '+393331234567', typed);
  }
});

test('the country of a form reads what has no code of its own', () => {
  const read = (typed, country) => readPhone(withCountry(typed, country));
  assert.equal(read('(212) 555-0100', 'US'), '+12125550100');
  assert.equal(read('07700 900123', 'GB'), '+447700900123');
  assert.equal(read('447700900123', 'GB'), '+447700900123');
  // Italy has this number too.
  assert.equal(read('06 12 34 56 78', 'FR'), '+33612345678');
  assert.equal(read('0039 333 123 4567', 'US'), '+393331234567');
  assert.equal(read('123', 'GB'), null);
  assert.equal(withCountry('', 'GB'), '');
});
