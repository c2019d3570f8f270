// Reads a position from pasted coordinates or from a map's link, without asking any host.

const MAX_LENGTH = 2000;
const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;
const LINK = /(?:https?:\/\/|geo:|www\.|maps\.|google\.\w+\S*\/maps|goo\.gl\/)\S*/i;

// A pin comes before the middle of the view, as a link may have both.
const IN_LINK = [
  `!3d${DEGREES}!4d${DEGREES}(?!.*!3d)`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|destination|daddr|coordinate|ll|to)=(?:loc:|ll\\.)?${DEGREES}, *${DEGREES}`,
  `(?:@|geo:|/place/|/search/)${DEGREES}, *${DEGREES}`,
  `(?:map=\\d+/|cp=|center=|sll=)${DEGREES}[/~,]${DEGREES}`,
].map((source) => new RegExp(source, 'i'));
const NAME_IN_LINK =
  /(?:\/(?:place|search)\/|[?&](?:q|query|name|address|destination|daddr)=)([^/&@?]+)/;

const DECIMAL = /^\W*?(-?\d{1,2}[.,]\d+)\s*°?\s*N?[\s,;]+(-?\d{1,3}[.,]\d+)\s*°?\s*E?\W*$/i;
const ANGLE = String.raw`(\d{1,3})\s*°\s*([\d.]+)\s*['′’]\s*(?:([\d.,]+)\s*["″”']*)?\s*`;
const SEXAGESIMAL = new RegExp(`^\\s*${ANGLE}N[\\s,;]*${ANGLE}E\\s*$`, 'i');

const number = (text = '0') => Number(text.replace(',', '.'));
const angle = ([degrees, minutes, seconds]) =>
  number(degrees) + number(minutes) / 60 + number(seconds) / 3600;

function coordinatesIn(text) {
  const decimal = text.match(DECIMAL);
  if (decimal) return { lat: number(decimal[1]), lng: number(decimal[2]) };
  const parts = text.match(SEXAGESIMAL);
  return parts && { lat: angle(parts.slice(1, 4)), lng: angle(parts.slice(4)) };
}

function decoded(link) {
  const spaced = link.replaceAll('+', ' ');
  try {
    return decodeURIComponent(spaced);
  } catch {
    return spaced;
  }
}

/**
 * For coordinates or a link, `{position, name}`: its `{lat, lng}`, if it has them, and what it calls
 * the spot, if anything. Null for any other text.
 */
export function readPosition(text) {
  if (typeof text !== 'string' || text.length > MAX_LENGTH) return null;
  const [link] = text.match(LINK) ?? [];
  if (!link) {
    const position = coordinatesIn(text);
    return position && { position, name: '' };
  }
  const plain = decoded(link);
  const [, lat, lng] = IN_LINK.map((pattern) => plain.match(pattern)).find(Boolean) ?? [];
  const name = plain.match(NAME_IN_LINK)?.[1].trim() ?? '';
  return {
    position: lat ? { lat: Number(lat), lng: Number(lng) } : coordinatesIn(name),
    name: (coordinatesIn(name) ? '' : name) || text.replace(link, '').trim(),
  };
}
