import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { plainForm } from './typedText.js';

/** The country of a number that names none. */
export const HOME_COUNTRY = 'IT';

const parse = (typed, country = HOME_COUNTRY) =>
  parsePhoneNumberFromString(plainForm(typed), country);

export const hasCountryCode = (typed) => /^[^\d+]*(?:\+|00)/.test(plainForm(typed));

/**
 * A number in international form, or null. Almost any digits are of a possible length for Italy, so
 * a number without a country code must also be in a range that Italy uses.
 */
export function readPhone(typed) {
  const number = parse(typed);
  return (hasCountryCode(typed) ? number?.isPossible() : number?.isValid()) ? number.number : null;
}

/** What was typed in a form that is set to `country`, as text that `readPhone` reads rightly. */
export function withCountry(typed, country) {
  if (country === HOME_COUNTRY || hasCountryCode(typed) || !/\d/.test(plainForm(typed))) {
    return typed;
  }
  return parse(typed, country)?.number ?? `+${getCountryCallingCode(country)} ${typed}`;
}

/** The country of a number, if it can be told. Some codes, such as +44, serve several. */
export function countryOfPhone(typed) {
  const number = parse(typed);
  return number?.country ?? number?.getPossibleCountries()[0];
}

/** Every country that has phones, as `{country: 'IT', prefix: '+39'}`. */
export const phoneCountries = () =>
  getCountries().map((country) => ({ country, prefix: `+${getCountryCallingCode(country)}` }));

/** "+393331234567" → "+39 333 123 4567". What is not a number, null included, stays as it is. */
export const formatPhone = (phone) => (phone && parse(phone)?.formatInternational()) ?? phone;
