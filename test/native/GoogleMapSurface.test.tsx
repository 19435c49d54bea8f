import './support/mockNativeModules';

import { act, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import MapView, { Marker } from 'react-native-maps';
import { Circle } from 'react-native-svg';

import { GoogleMapSurface } from '../../modules/phone/GoogleMapSurface';
import { useClusterMarkers } from '../../src/components/map/useClusterMarkers';
import { createClusterer } from '../../src/fleet/deviceClusters';
import '../../src/locales/i18n';
import { COLOR_SCHEMES } from '../../src/theme/colorSchemes';

const CAMERA = { lat: 0, lng: 0, zoom: 12 };
const DEVICES = range(300).map((index) => ({
  id: `${index}`,
  lat: 0,
  lng: index / 2,
  online: true,
}));
const DEVICES_WITH_ONE_OFFLINE = [{ ...DEVICES[0], online: false }, ...DEVICES.slice(1)];

function TestMap({ devices }) {
  const clusters = createClusterer()(devices).getClusters([-180, -85, 180, 85], CAMERA.zoom);
  const markers = useClusterMarkers(clusters, undefined, jest.fn());
  return <GoogleMapSurface initialCamera={CAMERA} colorScheme="dark" markers={markers} />;
}

function countTrackedMarkers() {
  return screen.UNSAFE_getAllByType(Marker).filter(({ props }) => props.tracksViewChanges).length;
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<TestMap devices={DEVICES} />);
  act(() => jest.runAllTimers());
  screen.rerender(<TestMap devices={DEVICES_WITH_ONE_OFFLINE} />);
});

test('the map uses the Google provider', () => {
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
});

test('M2: of 300 markers, the one whose panel went offline changes colour', () => {
  const fills = screen.UNSAFE_getAllByType(Circle).map(({ props }) => props.fill);
  expect(fills.filter((fill) => fill !== COLOR_SCHEMES.dark.success)).toEqual([
    COLOR_SCHEMES.dark.danger,
  ]);
});

test('M2: only the changed marker is drawn again', () => {
  expect(countTrackedMarkers()).toBe(1);
});

test('M2: view tracking is off at rest', () => {
  act(() => jest.runAllTimers());
  expect(countTrackedMarkers()).toBe(0);
});
