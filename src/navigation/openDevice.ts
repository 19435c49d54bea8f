import { router } from 'expo-router';

export function openDevice(deviceId: string): void {
  router.navigate(`/devices/${deviceId}`);
}
