import type { Device } from '@/shared/documents/device';

import { commitWrites } from '../firebase/commitWrites';
import { getWriteRef } from '../firebase/documents';

type OwnerField = 'name' | 'notes' | 'pushEnabled' | 'vncAddress' | 'lat' | 'lng' | 'pinned';

export function updateDevice(deviceId: string, fields: Partial<Pick<Device, OwnerField>>) {
  return commitWrites((transaction) =>
    transaction.update(getWriteRef('devices', deviceId), fields),
  );
}
