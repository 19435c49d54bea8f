import type { DatabaseContext } from '../context';
import { releaseLease, withdrawRequest, type Lease } from './unitControl';
import { getControlCollection, updateControl } from './updateControl';

/** The holder may be cut off from the server and still sending input, so the lease must expire. */
async function waitForLeaseEnd(context: DatabaseContext, serial: string, lease: Lease | null) {
  if (!lease) return;
  await context.clock.sleep(Math.max(0, lease.expiresAt - context.clock.now()));
  await updateControl(context, serial, (control, now) =>
    releaseLease(control, lease.user.id, lease.id, now),
  );
}

/** Resolves when `userId`, who has lost every right, has no request and no lease left. */
export async function endUserControl(context: DatabaseContext, userId: string): Promise<void> {
  const unitControls = getControlCollection(context);
  const requested = await unitControls.where('request.user.id', '==', userId).get();
  for (const { id } of requested.docs) {
    await updateControl(context, id, (control) => withdrawRequest(control, userId));
  }
  const leased = await unitControls.where('lease.user.id', '==', userId).get();
  await Promise.all(
    leased.docs.map((unit) => waitForLeaseEnd(context, unit.id, unit.data().lease)),
  );
}
