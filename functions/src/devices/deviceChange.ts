import { randomUUID } from 'node:crypto';

import { differenceBy, isEqual } from 'es-toolkit';
import { FieldValue, type Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { ActivityEvent } from '@/shared/documents/activity';
import type { Device } from '@/shared/documents/device';
import { getShareId, type Share } from '@/shared/documents/share';
import { NO_RIGHTS } from '@/shared/rights';

import { buildActivity, type NamedUser } from '../activity/buildActivity';
import { getTimestamp, type DatabaseContext } from '../context';
import { deleteMember, getMemberIndexRef } from '../groups/groupMembers';
import { CLEARED_SITE_FIELDS } from '../units/unit';
import { hasAccess } from './access';
import type { DeviceState } from './deviceState';

const UNBOUND_UNIT_FIELDS = { deviceId: null, ...CLEARED_SITE_FIELDS };

/** What an operation changes on one device. `writeDeviceChange` derives everything else. */
export interface DeviceChange {
  fields?: Partial<Omit<Device<Timestamp>, 'guestIds' | 'revocationPending'>>;
  /** The complete list of shares after the change. */
  shares?: Share<Timestamp>[];
  activity?: { event: ActivityEvent<Timestamp>; actor: NamedUser | null; subject?: NamedUser }[];
}

/** An operation on one device, as a pure function. It refuses by throwing an `AppError`. */
export type DeviceMutation = (state: DeviceState, now: Timestamp) => DeviceChange;

type DeviceWithShares = Pick<DeviceState, 'device' | 'shares'>;

/** Returns true if a guest may know a VNC password that their rights in `next` do not include. */
function isPasswordRevoked(previous: DeviceWithShares, next: DeviceWithShares): boolean {
  return previous.shares.some(({ guestId, canView, canOperate }) => {
    if (guestId === next.device.ownerId) return false;
    const rights = next.shares.find((share) => share.guestId === guestId) ?? NO_RIGHTS;
    return (canView && !rights.canView) || (canOperate && !rights.canOperate);
  });
}

function writeShares(
  { collections }: DatabaseContext,
  transaction: Transaction,
  previous: DeviceState,
  shares: Share<Timestamp>[],
): void {
  const getRef = (guestId: string) =>
    collections.shares.doc(getShareId(previous.deviceId, guestId));

  for (const share of differenceBy(previous.shares, shares, ({ guestId }) => guestId)) {
    transaction.delete(getRef(share.guestId));
  }
  for (const share of shares) {
    if (!previous.shares.includes(share)) transaction.set(getRef(share.guestId), share);
  }
}

function deleteMembersWithoutAccess(
  context: DatabaseContext,
  transaction: Transaction,
  { deviceId, groupMembers }: DeviceState,
  device: Device<Timestamp>,
): void {
  for (const member of groupMembers) {
    if (!hasAccess(member.userId, device)) deleteMember(context, transaction, member);
  }
  if (device.ownerId === null) transaction.delete(getMemberIndexRef(context, deviceId));
}

/**
 * Writes `change` and all that follows from it: `guestIds`, the group members of users who lost
 * access, the binding and `epoch` of the previous unit, and the activity log.
 */
export function writeDeviceChange(
  context: DatabaseContext,
  transaction: Transaction,
  previous: DeviceState,
  { fields, shares = previous.shares, activity = [] }: DeviceChange,
): void {
  const { collections } = context;
  const { deviceId } = previous;
  const device = { ...previous.device, ...fields, guestIds: shares.map(({ guestId }) => guestId) };

  const isUnbound = device.ownerId === null || device.serial !== previous.device.serial;
  if (isUnbound || isPasswordRevoked(previous, { device, shares })) {
    device.revocationPending = true;
    transaction.update(collections.units.doc(previous.device.serial), {
      ...(isUnbound && UNBOUND_UNIT_FIELDS),
      epoch: FieldValue.increment(1),
    });
  }

  if (!isEqual(device, previous.device)) transaction.set(collections.devices.doc(deviceId), device);
  writeShares(context, transaction, previous, shares);
  deleteMembersWithoutAccess(context, transaction, previous, device);

  const occurredAt = getTimestamp(context);
  for (const { event, actor, subject } of activity) {
    const entry = buildActivity(event, { deviceId, occurredAt, actor, subject });
    transaction.create(collections.activity.doc(randomUUID()), entry);
  }
}
