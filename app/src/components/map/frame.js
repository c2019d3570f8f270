const ITALY = [
  { lat: 36.6, lng: 6.6 },
  { lat: 47.1, lng: 18.5 },
];
// Pixels to a degree of latitude, on a phone. Any closer and the outline shows its corners.
const CLOSEST = { route: 900, single: 210 };
const PHONE_SIZE = 440;
const PIN_MARGIN = { x: 64, y: 40 };
const ITALY_MARGIN = { x: 10, y: 10 };

const extent = (points, key) => {
  const values = points.map((point) => point[key]);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: high - low };
};

/**
 * Fits the pins and the line, or all of Italy when there are none, into a box less its `inset`. Gives
 * `project` from `[lng, lat]` to `[x, y]`, and the `bounds` in degrees of what is not covered at the
 * bottom.
 */
export function frame({ pins, line, width, height, inset }) {
  const { left = 0, bottom = 0 } = inset;
  // Italy's north is narrow enough to pass between whatever lies in the top corners.
  const top = pins.length ? inset.top : 0;
  const road = line.flatMap((stretch) => stretch.points.map(([lat, lng]) => ({ lat, lng })));
  const points = pins.length ? [...pins, ...road] : ITALY;
  const enlarged = Math.max(1, Math.min(width, height) / PHONE_SIZE);
  const margin = pins.length ? PIN_MARGIN : ITALY_MARGIN;
  const [lat, lng] = [extent(points, 'lat'), extent(points, 'lng')];
  const squeeze = Math.cos((lat.middle * Math.PI) / 180);
  const room = (size, edge) => Math.max(size - 2 * edge * enlarged, size / 2);
  const scale = Math.min(
    enlarged * (pins.length === 1 ? CLOSEST.single : CLOSEST.route),
    room(width - left, margin.x) / (lng.span * squeeze),
    room(height - top - bottom, margin.y) / lat.span,
  );
  const centre = { x: (left + width) / 2, y: (top + height - bottom) / 2 };

  return {
    project: (point) => [
      centre.x + (point[0] - lng.middle) * squeeze * scale,
      centre.y - (point[1] - lat.middle) * scale,
    ],
    bounds: {
      west: lng.middle - centre.x / (squeeze * scale),
      east: lng.middle + (width - centre.x) / (squeeze * scale),
      south: lat.middle - (height - bottom - centre.y) / scale,
      north: lat.middle + centre.y / scale,
    },
  };
}
