import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '../src/phone.js';

test('a phone number is shown in groups, with its country code', () => {
  assert.equal(formatPhone('+393331234567'), '+39 333 123 4567');
  assert.equal(formatPhone('+12025550149'), '+1 202 555 0149');
  assert.equal(formatPhone('06 1234567'), '+39 06 123 4567');
});

test('what is not a phone number is left as it is', () => {
  assert.deepEqual([null, '', 'soon'].map(formatPhone), [null, '', 'soon']);
});
