import type { DatabaseContext } from '../context';
import { assertOwner } from './access';
import { mutateQueriedDevices } from './mutateDevices';
import { DELETION } from './mutations';

/** Deletes every device that `userId` owns. The log entries name no actor. Safe to repeat. */
export async function deleteOwnedDevices(context: DatabaseContext, userId: string): Promise<void> {
  const query = context.collections.devices.where('ownerId', '==', userId).select();
  const deviceIds = (await query.get()).docs.map(({ id }) => id);
  await mutateQueriedDevices(context, deviceIds, ({ device }) => {
    assertOwner(userId, device);
    return DELETION;
  });
}
