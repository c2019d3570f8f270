import { z } from 'zod';
import { readEmail } from '../email.js';
import { complaint } from '../language.js';
import { readPhone } from '../phone.js';
import { isBlank } from '../typedText.js';

// The pieces that every contract is made of. Each message is a `complaint`, fit to show beside its
// field.

export const tooLong = (max) => complaint('Use at most {max} characters', { max });

/** Free text, kept as typed apart from the blanks around it. */
export const text = (max, missing = complaint('Enter some text')) =>
  z
    .string(missing)
    .trim()
    .max(max, tooLong(max))
    // Neither database can store a NUL or half of a surrogate pair.
    .regex(/^[^\0\uD800-\uDFFF]*$/u, complaint('Remove the unreadable characters'));

/** Text in which something can be seen. */
export const requiredText = (max, missing) =>
  text(max, missing).refine((value) => !isBlank(value), missing);

const isBlankText = (value) => typeof value === 'string' && isBlank(value);

/** May be left out, null or blank, and then reads as `fallback`. */
export const orElse = (schema, fallback) =>
  z.preprocess(
    (value) => (value === null || isBlankText(value) ? undefined : value),
    schema.default(fallback),
  );

/** For an edit: left out changes nothing, null or blank clears the value. */
export const clearable = (schema) =>
  z.preprocess((value) => (isBlankText(value) ? null : value), schema.nullable()).optional();

export function wholeNumber(
  min,
  max,
  message = complaint('Enter a whole number from {min} to {max}', { min, max }),
) {
  return z.int(message).min(min, message).max(max, message);
}

export const id = z
  .string(complaint('Missing id'))
  .regex(/^[\w.:-]{1,80}$/, complaint('Not a valid id'));
export const clientKey = z.guid(complaint('clientKey must be a UUID')).toLowerCase();
const NOT_AN_INSTANT = complaint('Choose a date and time');
export const instant = z.iso.datetime({ offset: true, ...NOT_AN_INSTANT });
/** ISO 8601 lets a caller leave out the seconds. */
export const givenInstant = z.union(
  [instant, z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute, ...NOT_AN_INSTANT })],
  NOT_AN_INSTANT,
);
export const day = z.iso.date(complaint('Enter a valid date'));

/** Text that `read` brings into its stored form, or refuses by giving null. */
export const readWith = (read, message) =>
  z.string(message).max(300, message).transform(read).pipe(z.string(message));

export const email = readWith(
  readEmail,
  complaint('Enter an e-mail address such as name@example.com'),
);
export const phone = readWith(
  readPhone,
  complaint('Enter a phone number, with its country code if it is not Italian'),
);

/** With `peek`, a reading marks nothing as seen. */
export const peekQuery = z.object({
  peek: orElse(z.stringbool(complaint('Choose 1 or 0')), false),
});

export const pageQuery = z.object({ cursor: orElse(text(200), null) });
export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
