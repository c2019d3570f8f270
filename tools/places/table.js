// Turns places into the columns that core/src/places/directory.js reads.

const KINDS = ['municipality', 'locality', 'airport', 'station', 'port', 'foreign'];
const LATITUDE_ORIGIN = 35000;

const thousandths = (degrees) => Math.round(degrees * 1000);
const isStation = ({ kind }) => kind === 'station';

/** The exports of data/places.js. Stations' positions are left out: they have their own licence. */
export function placeTable(places) {
  const column = (width, cellOf) => ({
    width,
    cells: places.map((place) => cellOf(place).padStart(width)).join(''),
  });
  const numbers = (width, numberOf) => column(width, (place) => numberOf(place).toString(36));
  const degrees = (axis, origin) =>
    numbers(3, (place) => (isStation(place) ? 0 : thousandths(place[axis]) - origin));
  const hasOwnId = ({ kind }) => kind !== 'municipality' && kind !== 'locality';
  return {
    KINDS,
    OWN_IDS: Object.fromEntries(
      places.flatMap((place, row) => (hasOwnId(place) ? [[row, place.id]] : [])),
    ),
    NAMES: places.map(({ name }) => name).join('\n'),
    COLUMNS: {
      kind: numbers(1, ({ kind }) => KINDS.indexOf(kind)),
      within: column(6, ({ parent, id }) => parent ?? id),
      lat: { origin: LATITUDE_ORIGIN, ...degrees('lat', LATITUDE_ORIGIN) },
      lng: degrees('lng', 0),
      weight: numbers(2, ({ weight }) => weight),
      size: numbers(2, ({ size }) => size),
    },
  };
}

/** The positions of stations by id, in thousandths of a degree. */
export const stationPositions = (places) =>
  Object.fromEntries(
    places.filter(isStation).map(({ id, lat, lng }) => [id, [lat, lng].map(thousandths)]),
  );
