import { findPlace, mainAirports } from '@private-driver/core/places';
import { render, screen } from '@testing-library/react-native';
import { TripMap as GoogleMap } from '../src/components/map/GoogleMap';
import { TripMap as OutlineMap } from '../src/components/map/OutlineMap';
import { provinceOf } from '../src/components/map/shapes';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const BOX = { width: 390, height: 340, inset: { top: 48, bottom: 32 } };
const pinsFor = (...ids) =>
  ids.map((id, index) => ({ ...findPlace(id), tone: index ? 'info' : 'accent' }));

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
  ['058091', 'airport-fco'],
])('from %s to %s the labels lie inside the map and apart', (...ids) => {
  render(<OutlineMap pins={pinsFor(...ids)} {...BOX} />);
  const boxes = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.style?.left !== undefined,
  ).map(({ props: { style } }) => ({
    ...style,
    right: style.left + style.width,
    bottom: style.top + style.height,
  }));

  expect(boxes.length).toBeGreaterThan(3);
  for (const a of boxes) {
    expect(Math.min(a.left, a.top, BOX.width - a.right)).toBeGreaterThanOrEqual(0);
    expect(a.bottom).toBeLessThanOrEqual(BOX.height - BOX.inset.bottom);
    const touching = boxes.filter(
      (b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
    );
    expect(touching).toEqual([a]);
  }
});

test('Google’s map frames both pins and joins them', () => {
  const pins = pinsFor('airport-fco', '065100');
  render(<GoogleMap pins={pins} {...BOX} />);
  const { region, provider } = screen.UNSAFE_getByType('MapView').props;

  expect(provider).toBe('google');
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toHaveLength(2);
  for (const { lat, lng } of pins) {
    expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
});

test.each([
  { OS: 'android', key: false, executionEnvironment: 'standalone', mounts: false },
  { OS: 'android', key: true, executionEnvironment: 'storeClient', mounts: true },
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
