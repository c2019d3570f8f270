import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { codeVerifyBody, messageBody, profileBody } from '../src/contracts/index.js';
import { formatEmail, readEmail } from '../src/email.js';
import { forAll } from './support.js';

test('an address has one stored spelling, and is shown as its owner writes it', () => {
  const stored = 'info@xn--hotel-sdtirol-2ob.example.com';
  const composed = 'info@hotel-südtirol.example.com';
  for (const typed of [composed, composed.normalize('NFD'), composed.toUpperCase(), stored]) {
    assert.equal(readEmail(typed), stored, typed);
  }
  assert.equal(formatEmail(stored), composed);
  assert.equal(readEmail('\u200eB&B＠example.com\u200b '), 'b&b@example.com');
  assert.equal(readEmail('d’angelo@example.com'), "d'angelo@example.com");
});

test('what is no single address is refused', () => {
  const domains = [
    'example',
    'example..com',
    'exam ple.com',
    'example.com,b@example.com',
    'a–b.it',
  ];
  const locals = ['', '.a', 'a..b', 'a b', 'è', '<a>', 'a'.repeat(250)];
  const texts = [...domains.map((d) => `a@${d}`), ...locals.map((l) => `${l}@example.com`)];
  for (const text of texts) assert.equal(readEmail(text), null, text);
});

test('any domain is refused or stored in a form that can be shown and read again', () => {
  const label = fc.string({ unit: fc.constantFrom('a', 'xn--', '-', 'ü', '9', '東', 'ß') });
  forAll(label, (typed) => {
    const address = readEmail(`a@${typed}.example`);
    if (address) assert.equal(readEmail(address), address);
    if (address) assert.match(formatEmail(address), /^a@/);
  });
});

test('a name or a message must show something, and keeps the joiners of its script', () => {
  for (const blank of ['\u200b', '\u3164', '\u2800 \u00ad', '\ufe0f']) {
    assert.ok(profileBody.safeParse({ displayName: blank }).error, encodeURIComponent(blank));
    assert.ok(messageBody.shape.text.safeParse(blank).error, encodeURIComponent(blank));
  }
  for (const displayName of ['علی\u200cرضا', '👨\u200d👩\u200d👧', '李']) {
    assert.equal(profileBody.parse({ displayName }).displayName, displayName);
  }
});

test('a code may come with invisible marks or in full-width digits', () => {
  for (const code of ['\u200e012345\u200f', '０１２３４５']) {
    assert.equal(codeVerifyBody.shape.code.parse(code), '012345');
  }
});
