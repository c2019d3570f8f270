// How the graph is stored. tools/roads writes with these functions, and graph.js reads.

const FIRST_CHARACTER = 35;
const LAST_DIGITS = 64;
const OTHER_DIGITS = 28;
const SHORTEST_KM = 0.05;
const DETOUR = { least: 1, step: 0.02 };
const PACE = { least: 0.5, step: 0.04 };
const FERRY = { boarding: 60, perKm: 2 };

/** The fewest minutes that any link takes for a kilometre of straight line. */
export const QUICKEST_PACE = DETOUR.least * PACE.least;

/** The steps in which a node's reach is stored. */
export const REACH_MINUTES = [6, 12, 20, 32, 50, Infinity];

/** What a crossing weighs against minutes of driving. It only chooses the route. */
export const ferryEffort = (km) => FERRY.boarding + FERRY.perKm * km;

/** Whole numbers from 0 up as printable text: one character under 64, and more as they grow. */
export function encodeNumbers(numbers) {
  const character = (digit) => String.fromCharCode(FIRST_CHARACTER + digit);
  const leading = (rest) =>
    rest
      ? leading(Math.floor(rest / OTHER_DIGITS)) + character(LAST_DIGITS + (rest % OTHER_DIGITS))
      : '';
  return numbers
    .map((number) => leading(Math.floor(number / LAST_DIGITS)) + character(number % LAST_DIGITS))
    .join('');
}

export function decodeNumbers(text) {
  const numbers = new Int32Array(text.length);
  let count = 0;
  for (let i = 0, rest = 0; i < text.length; i += 1) {
    const digit = text.charCodeAt(i) - FIRST_CHARACTER;
    if (digit >= LAST_DIGITS) rest = rest * OTHER_DIGITS + digit - LAST_DIGITS;
    else {
      numbers[count++] = rest * LAST_DIGITS + digit;
      rest = 0;
    }
  }
  return numbers.subarray(0, count);
}

export const toUnsigned = (number) => (number << 1) ^ (number >> 31);
export const toSigned = (number) => (number >> 1) ^ -(number & 1);

const codeOf = (value, { least, step }, stride) =>
  stride * Math.max(0, Math.round(Math.log(value / least) / step / stride));
const valuesOf = ({ least, step }) =>
  Array.from({ length: 256 }, (_, code) => least * Math.exp(code * step));
const [DETOURS, PACES] = [valuesOf(DETOUR), valuesOf(PACE)];

export const kmOf = (detour, straightKm) => DETOURS[detour] * Math.max(straightKm, SHORTEST_KM);
export const minutesOf = (pace, km) => PACES[pace - 1] * km;
export const FERRY_PACE = 0;

/** A link as steps of its `detour` over the straight line, and of its `pace` in minutes a km. */
export function toCodes({ kind, km, minutes }, straightKm) {
  if (kind === 'ferry') return { detour: 0, pace: FERRY_PACE };
  // A minor road's cost is a guess, so every other step will do for it, and packs smaller.
  const stride = kind === 'local' || kind === 'ramp' ? 2 : 1;
  const detour = Math.min(255, codeOf(km / Math.max(straightKm, SHORTEST_KM), DETOUR, stride));
  return { detour, pace: 1 + codeOf(minutes / kmOf(detour, straightKm), PACE, stride) };
}

const CELL = { south: 35000, west: -1000, size: 24, count: 1024 };
const MOST_POINTS = 2 ** 16;

/** The indexes of positions, given in thousandths of a degree, along a Z-shaped curve. */
export function spatialOrder(lats, lngs) {
  const spread = new Int32Array(CELL.count);
  for (let i = 1; i < CELL.count; i += 1) spread[i] = (spread[i >> 1] << 2) | (i & 1);
  const keys = new Float64Array(lats.length);
  for (let i = 0; i < keys.length; i += 1) {
    const row = spread[((lats[i] - CELL.south) / CELL.size) | 0];
    const column = spread[((lngs[i] - CELL.west) / CELL.size) | 0];
    keys[i] = (2 * row + column) * MOST_POINTS + i;
  }
  // A Uint16Array keeps only the index, which is the low part of each key.
  return new Uint16Array(keys.sort());
}
