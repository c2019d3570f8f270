import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

// The pieces that every contract is made of. Each message is fit to show beside its field.

/** Free text, kept as typed apart from the blanks around it. */
export const text = (max, missing = 'Enter some text') =>
  z
    .string(missing)
    .trim()
    .max(max, `Use at most ${max} characters`)
    // Neither database can store a NUL or half of a surrogate pair.
    .regex(/^[^\0\uD800-\uDFFF]*$/u, 'Remove the unreadable characters');

export const requiredText = (max, missing) => text(max, missing).min(1, missing);

const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** May be left out, null or blank, and then reads as `fallback`. */
export const orElse = (schema, fallback) =>
  z.preprocess(
    (value) => (value === null || isBlank(value) ? undefined : value),
    schema.default(fallback),
  );

/** For an edit: left out changes nothing, null or blank clears the value. */
export const clearable = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();

export function wholeNumber(min, max, message = `Enter a whole number from ${min} to ${max}`) {
  return z.int(message).min(min, message).max(max, message);
}

export const id = z.string('Missing id').regex(/^[\w.:-]{1,80}$/, 'Not a valid id');
export const clientKey = z.guid('clientKey must be a UUID').toLowerCase();
const NOT_AN_INSTANT = 'Choose a date and time';
export const instant = z.iso.datetime({ offset: true, error: NOT_AN_INSTANT });
/** ISO 8601 lets a caller leave out the seconds. */
export const givenInstant = z.union(
  [
    instant,
    z.iso.datetime({ offset: true, error: NOT_AN_INSTANT, precision: z.TimePrecision.Minute }),
  ],
  NOT_AN_INSTANT,
);
export const day = z.iso.date('Enter a valid date');

const NOT_AN_EMAIL = 'Enter an e-mail address such as name@example.com';
export const email = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .pipe(z.email(NOT_AN_EMAIL).max(254, NOT_AN_EMAIL));

const NOT_A_PHONE = 'Enter a phone number, with its country code if it is not Italian';
/** Read as Italian unless it has a country code, and kept in international form. */
export const phone = z
  .string(NOT_A_PHONE)
  .max(40, NOT_A_PHONE)
  .transform((typed, context) => {
    const number = parsePhoneNumberFromString(typed, 'IT');
    if (number?.isPossible()) return number.number;
    context.addIssue(NOT_A_PHONE);
    return z.NEVER;
  });

export const pageQuery = z.object({ cursor: orElse(text(200), null) });
export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
