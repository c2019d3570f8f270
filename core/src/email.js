import punycode from 'punycode.js';
import { plainForm } from './typedText.js';

const MAX_LENGTH = 254;
const ATOM = "[a-z\\d!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[a-z\\d][a-z\\d-]*';
const ADDRESS = new RegExp(`^${ATOM}(?:\\.${ATOM})*@(?:${LABEL}\\.)+(?:[a-z]{2,}|xn--[a-z\\d-]+)$`);
// Punycode would also encode what no domain holds: controls, blanks and typographic punctuation.
const NEVER_IN_A_DOMAIN = /[\s\u0080-\u00bf\u2000-\u2bff]/;

/** An address in its one stored spelling, lower case with a punycode domain. Null when it is none. */
export function readEmail(typed) {
  // A phone's keyboard curls the apostrophe of d'angelo@example.com.
  const plain = plainForm(typed).toLowerCase().replaceAll('’', "'");
  if (plain.length > MAX_LENGTH || NEVER_IN_A_DOMAIN.test(plain)) return null;
  const address = plain.replace(/[^@]*$/, (domain) => punycode.toASCII(domain));
  return address.length <= MAX_LENGTH && ADDRESS.test(address) ? address : null;
}

/** A stored address as its owner writes it: "info@hotel-südtirol.example.com". */
export function formatEmail(address) {
  try {
    return punycode.toUnicode(address);
  } catch {
    return address; // A label may start with "xn--" and yet be no punycode.
  }
}
