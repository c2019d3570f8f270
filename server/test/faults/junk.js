import fc from 'fast-check';

const AWKWARD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\r\nX: y',
    "'; --",
    '%',
    '_',
    '\\',
    '"',
    '<b>',
    '😀',
    'İ',
    'ß',
  ],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', '~', '1~', '~~', '1e999', '-1', '0'],
  ...['9007199254740991', '9007199254740991~9007199254740991', '-9007199254740991~x', '1.5~2'],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59Z',
  ],
  ...['058091', '058', '12', '+39', '@', 'a@b', '../..', 'x'.repeat(81), 'é'.repeat(1001)],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 1, 24, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];

export const junkText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
  fc.string({ unit: 'binary' }),
  fc.string(),
);

export const junk = fc.oneof(
  { weight: 4, arbitrary: junkText },
  { weight: 2, arbitrary: fc.constantFrom(...AWKWARD_NUMBERS, null, undefined, true, [], {}) },
  fc.array(junkText, { maxLength: 3 }),
  fc.array(fc.record({ level: fc.constantFrom('region', 'municipality'), placeCode: junkText })),
  fc.jsonValue({ maxDepth: 2 }),
);

/** One or two of the `fields` of a JSON Schema, each with junk or with one of its allowed words. */
export function junkFields(fields, values = junk) {
  const entries = Object.entries(fields).map(([name, { enum: words = [] }]) =>
    fc.tuple(
      fc.constant(name),
      words.length ? fc.oneof(values, fc.constantFrom(...words)) : values,
    ),
  );
  if (!entries.length) return fc.constant({});
  return fc.array(fc.oneof(...entries), { minLength: 1, maxLength: 2 }).map(Object.fromEntries);
}

/** A file cut short and with one byte changed. */
export const damaged = (bytes) =>
  fc.tuple(fc.nat(bytes.length), fc.nat(bytes.length), fc.nat(255)).map(([cut, at, value]) =>
    Buffer.from(bytes)
      .fill(value, at, Math.min(at + 1, bytes.length))
      .subarray(0, bytes.length - (cut % 2 && cut)),
  );
