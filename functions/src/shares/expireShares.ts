import { getTimestamp, type DatabaseContext } from '../context';
import { mutateQueriedDevices } from '../devices/mutateDevices';
import { removeExpiredShares } from './mutations';

/** Removes every share whose `expiresAt` has passed, with all effects of a removal by the owner. */
export async function expireShares(context: DatabaseContext): Promise<void> {
  const query = context.collections.shares.where('expiresAt', '<=', getTimestamp(context));
  const deviceIds = (await query.get()).docs.map((share) => share.data().deviceId);
  await mutateQueriedDevices(context, deviceIds, removeExpiredShares);
}
