import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** "+393331234567" → "+39 333 123 4567". What is not a number, null included, stays as it is. */
export const formatPhone = (phone) =>
  (phone && parsePhoneNumberFromString(phone, 'IT')?.formatInternational()) ?? phone;
