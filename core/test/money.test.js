import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimalPrice, formatPrice, MAX_PRICE_CENTS, parsePrice } from '../src/money.js';
import { forAll } from './support.js';

const cents = fc.integer({ min: 0, max: MAX_PRICE_CENTS });

test('prices are read as people type them', () => {
  const typed = [
    [12000, ['120', '€ 120', '€120', ' 120 ', '120 EUR', 'eur 120', '120 euro', '120,-', '120.']],
    [12050, ['120,50', '120.5', '120,5€', '120.50\u00a0€']],
    [12000, ['120,--', '120.–', '\u200e120', '１２０']],
    [120000, ["1'200", '1’200.–']],
    [1999, ['19,99 €', '19.99']],
    [120000, ['1.200', '1,200', '1 200', '1\u00a0200', '1\u202f200', '1\u2009200', '1200']],
    [120050, ['1.200,50', '1,200.50', '1 200,5', '€ 1.200,50']],
    [50, ['0,50']],
  ];
  for (const [expected, texts] of typed) {
    for (const text of texts) assert.equal(parsePrice(text), expected, text);
  }
});

test('what is no price gives null', () => {
  const texts = ['', ' ', '€', 'abc', '-5', '1e3', '12,3,4', '1.200.50', '12 34', '1,2345', '$120'];
  for (const text of [...texts, '€120€', '0x10', '0.500', 'Infinity', null, undefined, 120]) {
    assert.equal(parsePrice(text), null, String(text));
  }
});

test('prices are shown with cents only when they have some', () => {
  assert.deepEqual([100, 1205, 120000, 120050, 5_000_000].map(formatPrice), [
    '€1',
    '€12.05',
    '€1,200',
    '€1,200.50',
    '€50,000',
  ]);
  assert.deepEqual([100, 1999, 120000].map(decimalPrice), ['1.00', '19.99', '1200.00']);
});

test('every price is read back from our own formats and from those of four countries', () => {
  const formats = ['it-IT', 'en-GB', 'de-DE', 'fr-FR'].map(
    (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }),
  );
  forAll(cents, (amount) => {
    const texts = [formatPrice(amount), decimalPrice(amount)];
    for (const text of [...texts, ...formats.map((format) => format.format(amount / 100))]) {
      assert.equal(parsePrice(text), amount, text);
    }
  });
});

test('any text gives whole cents or null', () => {
  forAll(fc.string({ unit: fc.constantFrom(...'0123456789.,- €e') }), (text) => {
    const amount = parsePrice(text);
    assert.ok(amount === null || (Number.isSafeInteger(amount) && amount >= 0));
  });
});
