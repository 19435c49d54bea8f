import { useEffect, useState } from 'react';

import { getAdapters } from '@/services/adapters';

/** `wifiAddress` is undefined until the first result, and null without Wi-Fi. */
export function useWifiAddress() {
  const [wifiAddress, setWifiAddress] = useState<string | null>();
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    const { networkState } = getAdapters();
    const readAddress = () => void networkState.getWifiAddress().then(setWifiAddress);
    readAddress();
    return networkState.onChange(readAddress);
  }, [refreshCount]);

  return { wifiAddress, refreshAddress: () => setRefreshCount(refreshCount + 1) };
}
