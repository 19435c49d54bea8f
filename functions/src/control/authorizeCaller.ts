import { getShareId } from '@/shared/documents/share';
import { AppError } from '@/shared/errors';

import { readActor } from '../activity/namedUser';
import type { MemberContext } from '../context';
import { getEffectiveRights } from '../devices/access';

/** Throws unless the caller has `requiredRight` on the device and `serial` is still its unit. */
export async function authorizeCaller(
  context: MemberContext,
  { deviceId, serial }: { deviceId: string; serial: string },
  requiredRight: 'canView' | 'canOperate',
) {
  const { collections, clock, userId } = context;
  const [deviceSnapshot, shareSnapshot, user] = await Promise.all([
    collections.devices.doc(deviceId).get(),
    collections.shares.doc(getShareId(deviceId, userId)).get(),
    readActor(context),
  ]);
  const device = deviceSnapshot.data();
  if (!device) throw new AppError('permission-denied');

  const rights = getEffectiveRights(userId, device, shareSnapshot.data(), clock.now());
  if (!rights[requiredRight]) throw new AppError('permission-denied');
  if (device.serial !== serial) throw new AppError('unit-replaced');
  return { device, rights, claimant: { deviceId, user } };
}
