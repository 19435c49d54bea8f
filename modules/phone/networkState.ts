import { addNetworkStateListener, getIpAddressAsync } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkState } from '../../src/platform/networkState';

const UNSPECIFIED_ADDRESS = '0.0.0.0';

/**
 * expo-network reads the address from the Wi-Fi interface alone, so it is 0.0.0.0 on cellular.
 * Its `type` describes the default network, which stays cellular on a Wi-Fi without internet.
 */
export const networkState: NetworkState = {
  async getWifiAddress() {
    try {
      const address = await getIpAddressAsync();
      return address === UNSPECIFIED_ADDRESS ? null : address;
    } catch {
      // The native module throws if the phone has no usable Wi-Fi interface.
      return null;
    }
  },

  onChange(handler) {
    const subscriptions = [
      addNetworkStateListener(() => handler()),
      // Joining a Wi-Fi without internet leaves the default network unchanged and raises no event.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') handler();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
