import { View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';

import { ThemedText } from '../ThemedText';

/** Names the device that a screen is about to change. */
export function DeviceCaption({ device }: { device: FleetDevice }) {
  return (
    <View accessible>
      <ThemedText variant="rowTitle">{device.name}</ThemedText>
      <ThemedText variant="mono">{device.serial}</ThemedText>
    </View>
  );
}
