import type { DatabaseContext } from '../context';
import { mutateQueriedDevices } from '../devices/mutateDevices';
import { createLeaveMutation } from './mutations';

/** Removes `userId` as a guest from every device. Safe to repeat. */
export async function leaveAllShares(context: DatabaseContext, userId: string): Promise<void> {
  const query = context.collections.shares.where('guestId', '==', userId);
  const deviceIds = (await query.get()).docs.map((share) => share.data().deviceId);
  await mutateQueriedDevices(context, deviceIds, createLeaveMutation(userId));
}
