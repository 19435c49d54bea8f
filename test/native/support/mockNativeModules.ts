/** Replaces the native modules that jest-expo does not, with each library's own mock if it has one. */
import 'react-native-gesture-handler/jestSetup';
import './fakeTcpSockets';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const { createElement } = jest.requireActual('react');
  return {
    __esModule: true,
    default: ({ children }) => createElement(View, null, children),
    Marker: ({ children }) => createElement(View, null, children),
    PROVIDER_GOOGLE: 'google',
  };
});
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: () => null,
  ColorType: {},
  FilterMode: {},
  MipmapMode: {},
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getIpAddressAsync: async () => '192.0.2.2',
  getNetworkStateAsync: async () => ({ type: 'WIFI' }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
