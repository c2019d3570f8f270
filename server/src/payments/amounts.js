// PayPal writes an amount with a point and no grouping, and may leave out or add zeros.
const AMOUNT = /^(\d+)(?:\.(\d{1,2})0*)?$/;

/** One of PayPal's amounts in cents, or null when it is not a whole number of them. */
export function centsOf(value) {
  const [, whole, cents = ''] = AMOUNT.exec(value) ?? [];
  return whole ? Number(whole) * 100 + Number(cents.padEnd(2, '0')) : null;
}
