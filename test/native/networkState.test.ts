import { addNetworkStateListener, getIpAddressAsync } from 'expo-network';
import { AppState } from 'react-native';

import { networkState } from '../../modules/phone/networkState';

jest.mock('expo-network', () => ({
  getIpAddressAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

beforeEach(() => jest.clearAllMocks());

test('returns the address of the Wi-Fi interface', async () => {
  getIpAddressAsync.mockResolvedValue('192.0.2.77');
  expect(await networkState.getWifiAddress()).toBe('192.0.2.77');
});

test('L3: returns null for 0.0.0.0', async () => {
  getIpAddressAsync.mockResolvedValue('0.0.0.0');
  expect(await networkState.getWifiAddress()).toBeNull();
});

test('L3: returns null if reading the address throws', async () => {
  getIpAddressAsync.mockRejectedValue(new Error('No Wi-Fi service'));
  expect(await networkState.getWifiAddress()).toBeNull();
});

test('reports a change of the default network', () => {
  const handleChange = jest.fn();
  networkState.onChange(handleChange);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  emitNetworkState({ type: 'WIFI' });
  expect(handleChange).toHaveBeenCalledTimes(1);
});

test('reports a possible change when the app returns to the foreground', () => {
  const handleChange = jest.fn();
  networkState.onChange(handleChange);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('background');
  emitAppState('active');
  expect(handleChange).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both listeners', () => {
  const unsubscribe = networkState.onChange(jest.fn());
  unsubscribe();
  expect(addNetworkStateListener.mock.results[0].value.remove).toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
