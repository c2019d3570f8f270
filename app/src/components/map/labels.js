import { isStop } from './pins';

// Text cannot be measured before it is drawn, so a label's box is a generous guess at its size.
const PIN_LABEL = { letter: 7, padding: 28, height: 24, gap: 12 };
const TOWN_LABEL = { letter: 6.6, padding: 16, height: 14 };
const EDGE = 6;
const TOWN_SPACING = 8;
const SUBURB_RADIUS = 20;
const MOST_TOWNS = 7;
const LINE_STEP = 6;
const PIN_SIZE = 22;
// Against hiding one step of the line.
const HARM = { pin: 30, label: 100, outside: 300 };

const overlap = (a, b, gap = 0) =>
  a.left < b.left + b.width + gap &&
  b.left < a.left + a.width + gap &&
  a.top < b.top + b.height + gap &&
  b.top < a.top + a.height + gap;

const square = (x, y, size) => ({
  left: x - size / 2,
  top: y - size / 2,
  width: size,
  height: size,
});

/** "Positano (SA)" is "Positano" on the map. */
const shortName = (name) => name.replace(/ \(\w\w\)$/, '');

const isInside = (box, area) =>
  box.left >= EDGE &&
  box.left + box.width <= area.width - EDGE &&
  box.top >= area.top &&
  box.top + box.height <= area.bottom - EDGE;

const pinSquares = (pins) => pins.map(({ x, y }) => square(x, y, PIN_SIZE));

/** Small boxes that cover lines of `[x, y]` points, for labels to keep clear of. */
export function lineSquares(lines) {
  const squares = [];
  let last = [Infinity, Infinity];
  for (const points of lines) {
    points.slice(1).forEach(([x, y], i) => {
      const [fromX, fromY] = points[i];
      const steps = Math.ceil(Math.hypot(x - fromX, y - fromY) / LINE_STEP);
      for (let step = 1; step <= steps; step += 1) {
        const at = [fromX + ((x - fromX) * step) / steps, fromY + ((y - fromY) * step) / steps];
        if (Math.hypot(at[0] - last[0], at[1] - last[1]) < LINE_STEP) continue;
        squares.push(square(...at, LINE_STEP));
        last = at;
      }
    });
  }
  return squares;
}

// Above, below, right and left of a pin, and then above and below but to one side.
function boxesAround({ x, y }, name, area) {
  const { letter, padding, height, gap } = PIN_LABEL;
  const width = Math.min(name.length * letter + padding, area.width - 2 * EDGE);
  const within = (left) => Math.max(EDGE, Math.min(left, area.width - EDGE - width));
  const stacked = (left) => [y - gap - height, y + gap].map((top) => [within(left), top]);
  return [
    ...stacked(x - width / 2),
    [x + gap, y - height / 2],
    [x - gap - width, y - height / 2],
    ...stacked(x - gap),
    ...stacked(x + gap - width),
  ].map(([left, top]) => ({ left, top, width, height }));
}

/** Each end's name where it hides the least, and each stop's where it hides nothing. */
export function pinLabels(pins, { road, area }) {
  const labels = [];
  const touched = (box, others) => others.filter((other) => overlap(box, other)).length;
  const harmOf = (box) =>
    touched(box, road) +
    HARM.pin * touched(box, pinSquares(pins)) +
    HARM.label *
      touched(
        box,
        labels.map((label) => label.box),
      ) +
    (isInside(box, area) ? 0 : HARM.outside);

  for (const pin of pins) {
    const name = shortName(pin.name);
    const [{ box, harm }] = boxesAround(pin, name, area)
      .map((each) => ({ box: each, harm: harmOf(each) }))
      .sort((a, b) => a.harm - b.harm);
    if (harm === 0 || !isStop(pin)) labels.push({ key: pin.key, name, tone: pin.tone, box });
  }
  return labels;
}

/**
 * The largest towns whose labels fit in `area` and touch no pin, pin label, line or each other.
 * A label's box begins at its town's dot or, where it is `flipped`, ends there.
 */
export function townLabels(towns, { pins, labels, road, area }) {
  const { letter, padding, height } = TOWN_LABEL;
  const taken = [...pinSquares(pins), ...labels.map(({ box }) => box), ...road];
  const placed = [];
  const isFree = (box) =>
    isInside(box, area) &&
    !taken.some((other) => overlap(box, other, 2)) &&
    !placed.some((other) => overlap(box, other.box, TOWN_SPACING));

  for (const [rank, { name, x, y }] of towns.entries()) {
    if (placed.length === MOST_TOWNS) break;
    // A suburb's name must not stand where its city's found no room.
    const isNear = (larger) => Math.hypot(larger.x - x, larger.y - y) < SUBURB_RADIUS;
    if (towns.slice(0, rank).some(isNear)) continue;
    const width = name.length * letter + padding;
    const boxes = [x - 2, x + 2 - width].map((left) => ({
      left,
      top: y - height / 2,
      width,
      height,
    }));
    const side = boxes.findIndex(isFree);
    if (side !== -1) placed.push({ name, box: boxes[side], flipped: side === 1 });
  }
  return placed;
}
