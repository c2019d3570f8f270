import { findPlace, mainAirports, placeLabel } from '@private-driver/core/places';
import { routeLine } from '@private-driver/core/roads/index';
import { placeFields } from '@private-driver/core/trip';
import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { TripMap as GoogleMap } from '../src/components/map/GoogleMap';
import { TripMap as OutlineMap } from '../src/components/map/OutlineMap';
import { pinsOf } from '../src/components/map/pins';
import { provinceOf } from '../src/components/map/shapes';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const BOX = { width: 390, height: 340, inset: { top: 48, bottom: 32 } };
const [SORRENTO, POMPEI, CAPRI, ROMA] = ['063080', '063058', '063014', '058091'];

function routeThrough(...ids) {
  const [from, ...rest] = ids.map(findPlace);
  const plan = { from, to: rest.pop(), stops: rest.map((place) => ({ place })) };
  return { pins: pinsOf(placeFields(plan, placeLabel)), line: routeLine(ids) };
}

test('a pin without a province gets it from the outline, and one abroad gets none', () => {
  const places = [...mainAirports(), findPlace('065100'), findPlace('ch-lugano')];
  expect(places.map(({ lat, lng }) => provinceOf({ lat, lng }))).toEqual(
    places.map(({ province }) => province),
  );
});

test.each([
  ['airport-fco', '065100'],
  ['airport-mxp', 'ch-lugano'],
  ['airport-pmo', 'airport-vce'],
  [ROMA, 'airport-fco'],
  [SORRENTO, POMPEI, ROMA],
])('from %s to %s the labels lie inside the map and apart', (...ids) => {
  render(<OutlineMap {...routeThrough(...ids)} {...BOX} />);
  const boxes = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.style?.left !== undefined && props.style.height,
  ).map(({ props: { style } }) => ({
    ...style,
    right: style.left + style.width,
    bottom: style.top + style.height,
  }));

  expect(boxes.length).toBeGreaterThanOrEqual(2);
  for (const a of boxes) {
    expect(Math.min(a.left, a.top, BOX.width - a.right)).toBeGreaterThanOrEqual(0);
    expect(a.bottom).toBeLessThanOrEqual(BOX.height - BOX.inset.bottom);
    const touching = boxes.filter(
      (b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
    );
    expect(touching).toEqual([a]);
  }
});

test('a place that a trip comes back to has one pin, with the numbers of its stops', () => {
  const { pins } = routeThrough(SORRENTO, POMPEI, ROMA, POMPEI, SORRENTO);
  expect(pins.map(({ name, number }) => [name, number || null])).toEqual([
    ['Sorrento (NA)', null],
    ['Pompei (NA)', '1·3'],
    ['Roma (RM)', '2'],
  ]);
});

test('the outline numbers a stop and dashes only the ferry', () => {
  render(<OutlineMap {...routeThrough(ROMA, POMPEI, CAPRI)} {...BOX} />);
  const dashed = screen.UNSAFE_getAllByType(Path).filter(({ props }) => props.strokeDasharray);
  expect(dashed).toHaveLength(1);
  expect(screen.getByText('1')).toBeTruthy();
});

test('Google’s map frames the whole road, numbers a stop and dashes only the ferry', () => {
  render(<GoogleMap {...routeThrough(ROMA, POMPEI, CAPRI)} {...BOX} />);
  const { region, provider } = screen.UNSAFE_getByType('MapView').props;
  const lines = screen.UNSAFE_getAllByType('Polyline').map(({ props }) => props);

  expect(provider).toBe('google');
  expect(lines.map(({ lineDashPattern }) => Boolean(lineDashPattern))).toEqual([
    false,
    true,
    false,
  ]);
  expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(3);
  expect(screen.getByText('1')).toBeTruthy();
  for (const { latitude, longitude } of lines.flatMap(({ coordinates }) => coordinates)) {
    expect(Math.abs(latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
});

test.each([
  { OS: 'android', key: false, executionEnvironment: 'standalone', mounts: false },
  { OS: 'android', key: true, executionEnvironment: 'storeClient', mounts: false },
  { OS: 'android', key: true, executionEnvironment: 'standalone', mounts: true },
  { OS: 'ios', key: true, executionEnvironment: 'storeClient', mounts: false },
  { OS: 'ios', key: true, executionEnvironment: 'standalone', mounts: true },
])('Google mounts only where it can work: %o', ({ OS, key, executionEnvironment, mounts }) => {
  jest.isolateModules(() => {
    jest.doMock('react-native', () => ({ Platform: { OS } }));
    jest.doMock('expo-constants', () => ({
      __esModule: true,
      default: { executionEnvironment, expoConfig: { extra: { googleMaps: { [OS]: key } } } },
      ExecutionEnvironment: { StoreClient: 'storeClient' },
    }));
    expect(Boolean(require('../src/components/map/loadGoogleMap').loadGoogleMap)).toBe(mounts);
  });
  jest.dontMock('react-native');
});
