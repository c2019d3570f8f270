// Text cannot be measured before it is drawn, so a label's box is a generous guess at its size.
const PIN_LABEL = { letter: 7, padding: 28, height: 24, gap: 12 };
const TOWN_LABEL = { letter: 6.6, padding: 16, height: 14 };
const EDGE = 6;
const TOWN_SPACING = 8;
const SUBURB_RADIUS = 20;
const MOST_TOWNS = 7;
const LINE_STEPS = 40;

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

/** The upper pin's label goes above it and the lower pin's below, clear of the line between them. */
export function pinLabels(pins, width) {
  const upper = pins.length === 2 && pins[1].y < pins[0].y ? pins[1] : pins[0];
  return pins.map((pin) => {
    const { letter, padding, height, gap } = PIN_LABEL;
    const name = shortName(pin.name);
    const size = Math.min(name.length * letter + padding, width - 2 * EDGE);
    const left = Math.max(EDGE, Math.min(pin.x - size / 2, width - EDGE - size));
    const top = pin === upper ? pin.y - gap - height : pin.y + gap;
    return { name, tone: pin.tone, box: { left, top, width: size, height } };
  });
}

function lineSquares([from, to]) {
  if (!to) return [];
  return Array.from({ length: LINE_STEPS }, (_, step) => {
    const along = (key) => from[key] + ((to[key] - from[key]) * step) / LINE_STEPS;
    return square(along('x'), along('y'), 6);
  });
}

/**
 * The largest towns whose labels fit in `area` and touch no pin, pin label, line or each other.
 * A label's box begins at its town's dot or, where it is `flipped`, ends there.
 */
export function townLabels(towns, { pins, labels, area }) {
  const { letter, padding, height } = TOWN_LABEL;
  const taken = [
    ...pins.map(({ x, y }) => square(x, y, 26)),
    ...labels.map(({ box }) => box),
    ...lineSquares(pins),
  ];
  const placed = [];
  const isFree = (box) =>
    box.left >= EDGE &&
    box.left + box.width <= area.width - EDGE &&
    box.top >= area.top &&
    box.top + box.height <= area.bottom - EDGE &&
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
