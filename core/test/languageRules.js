import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatItalianTime, formatPrice, inLanguage, partySummary, say } from '../src/index.js';

test('money, dates and plurals follow the language', () => {
  const party = { passengers: 1, luggage: 2, childSeats: 0 };
  const words = () =>
    [
      formatPrice(120_050),
      formatPrice(120_000),
      formatItalianTime('2027-01-07T09:00:00Z', Date.parse('2027-01-01')),
      partySummary(party),
    ].map((text) => text.replace(/\s/g, ' '));
  assert.deepEqual(words(), ['€1,200.50', '€1,200', 'Thu 7 Jan, 10:00', '1 person · 2 bags']);
  assert.deepEqual(inLanguage('it', words), [
    '1.200,50 €',
    '1.200 €',
    'gio 7 gen, 10:00',
    '1 persona · 2 bagagli',
  ]);
});

test("a user's text stays as typed inside a sentence", () => {
  for (const name of [String.raw`C:\u0041\x41\\`, "{name} d'Este #", '$& <b>']) {
    assert.equal(say('Hello {name}', { name }), `Hello ${name}`);
  }
});
