// Text copied from a contact card, a chat or a web page brings marks that nobody sees.

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// The last is the empty Braille cell.
const ONLY_BLANKS = /^[\s\u2800]*$/;

/** Whether a text shows nothing. */
export const isBlank = (text) => ONLY_BLANKS.test(text.replace(INVISIBLE, ''));

/** A number, code or address without invisible marks, and with full-width forms made plain. */
export const plainForm = (text) => text.replace(INVISIBLE, '').normalize('NFKC').trim();
