import type { NetworkState } from '@/platform/networkState';

import { SIMULATED_SUBNET } from '../config';

const PHONE_ADDRESS = `${SIMULATED_SUBNET}.2`;
const STORAGE_KEY = 'dev/network';

declare global {
  /** Switches the simulated network. Call it in the browser's console. */
  var setNetwork: (type: 'wifi' | 'cellular') => void;
}

const changeHandlers = new Set<() => void>();

globalThis.setNetwork = (type) => {
  sessionStorage.setItem(STORAGE_KEY, type);
  for (const handler of changeHandlers) handler();
};

export const networkState: NetworkState = {
  async getWifiAddress() {
    return sessionStorage.getItem(STORAGE_KEY) === 'cellular' ? null : PHONE_ADDRESS;
  },
  onChange(handler) {
    changeHandlers.add(handler);
    return () => changeHandlers.delete(handler);
  },
};
