import { randomUUID } from 'node:crypto';

import { createSharedDevice, shareDevice } from './sharedDevice';

/** Makes the control calls of one VNC connection of `user` to `device`. */
export function connectOperator(user, device) {
  const input = { deviceId: device.id, serial: device.serial, leaseId: randomUUID() };
  return {
    acquire: () => user.call('acquireControl', input),
    renew: () => user.call('renewControl', input),
    release: () => user.call('releaseControl', input),
    request: () => user.call('requestControl', input),
    withdraw: () => user.call('withdrawControlRequest', input),
    takeOver: () => user.call('takeOverControl', input),
    decline: ({ id }) => user.call('declineControlRequest', { ...input, requesterId: id }),
  };
}

/** Creates a device that `guest` operates through `holder`, and that `engineer` may operate too. */
export async function createOccupiedDevice() {
  const sharedDevice = await createSharedDevice();
  const { backend, owner, guest, device } = sharedDevice;
  const engineer = await backend.addMember('Service Engineer');
  await shareDevice(owner, device, engineer);
  const holder = connectOperator(guest, device);
  await holder.acquire();

  return {
    ...sharedDevice,
    engineer,
    holder,
    readSession: () => backend.readDocument(`vncSessions/${device.id}`),
    readActivity: async (type) =>
      (await backend.readCollection('activity')).filter((entry) => entry.type === type),
  };
}
