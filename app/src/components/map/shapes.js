import { outlines } from '@private-driver/core/places/outline';

// A harbour or a beach can lie this many degrees outside the simplified coast.
const OFFSHORE = 0.1;

function encloses({ rings }, { lat, lng }) {
  let inside = false;
  for (const ring of rings) {
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring[(index + 1) % ring.length];
      const crosses = y1 > lat !== y2 > lat && lng < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1);
      if (crosses) inside = !inside;
    });
  }
  return inside;
}

/** The code of the province that a pin lies in, or null abroad. */
export function provinceOf(pin) {
  if (pin.province !== undefined) return pin.province;
  const { provinces, neighbours } = outlines();
  const around = provinces.find((province) => encloses(province, pin));
  if (around) return around.code;
  if (neighbours.some((country) => encloses(country, pin))) return null;

  let nearest = { code: null, away: OFFSHORE };
  for (const { code, rings } of provinces) {
    for (const [lng, lat] of rings.flat()) {
      const away = Math.hypot(lng - pin.lng, lat - pin.lat);
      if (away < nearest.away) nearest = { code, away };
    }
  }
  return nearest.code;
}

/** The SVG path through `[x, y]` points. */
export const linePath = (points) =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

/** One SVG path for those rings of the shapes that reach into the box. */
export function pathOf(shapes, project, { width, height }) {
  const reachesIn = (ring) =>
    ring.some(([x]) => x > 0) &&
    ring.some(([x]) => x < width) &&
    ring.some(([, y]) => y > 0) &&
    ring.some(([, y]) => y < height);

  return shapes
    .flatMap(({ rings }) => rings.map((ring) => ring.map(project)))
    .filter(reachesIn)
    .map((ring) => `${linePath(ring)}Z`)
    .join('');
}
