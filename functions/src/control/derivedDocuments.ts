import { randomUUID } from 'node:crypto';

import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';

import type { VncSession } from '@/shared/documents/vncSession';

import { buildActivity } from '../activity/buildActivity';
import { findNamedUser } from '../activity/namedUser';
import type { DatabaseContext } from '../context';
import { getOccupant, type UnitControl } from './unitControl';

interface ControlChange {
  serial: string;
  previous: UnitControl;
  next: UnitControl;
  now: number;
}

function buildSession(deviceId: string, { serial, next }: ControlChange): VncSession<Timestamp> {
  const occupant = getOccupant(next);
  if (occupant?.deviceId !== deviceId) {
    const vacancy = { occupiedBy: null, occupantId: null, expiresAt: null, requestStatus: null };
    return { deviceId, serial, state: 'closed', ...vacancy };
  }
  return {
    deviceId,
    serial,
    state: next.lease ? 'occupied' : 'connecting',
    occupiedBy: occupant.user.name,
    occupantId: occupant.user.id,
    expiresAt: Timestamp.fromMillis(occupant.expiresAt),
    requestStatus: next.request?.status ?? null,
  };
}

/** After Replace, the session of a device may already describe its new unit, and is then kept. */
async function writeSessions(
  { collections }: DatabaseContext,
  batch: WriteBatch,
  change: ControlChange,
): Promise<void> {
  const deviceIds = [change.previous, change.next].map((control) => getOccupant(control)?.deviceId);
  for (const deviceId of new Set(deviceIds.filter((id) => id !== undefined))) {
    const [device, session] = await Promise.all([
      collections.devices.doc(deviceId).get(),
      collections.vncSessions.doc(deviceId).get(),
    ]);
    const fields = buildSession(deviceId, change);
    if (device.data()?.serial === change.serial) batch.set(session.ref, fields);
    else if (session.data()?.serial === change.serial) {
      batch.update(session.ref, fields, { lastUpdateTime: session.updateTime });
    }
  }
}

async function writeOperatedEntry(
  context: DatabaseContext,
  batch: WriteBatch,
  { previous: { lease }, next, now }: ControlChange,
): Promise<void> {
  if (!lease || lease.startedAt === next.lease?.startedAt) return;
  const durationMs = Math.min(now, lease.expiresAt) - lease.startedAt;
  const entry = buildActivity(
    { type: 'operated', durationMs },
    {
      deviceId: lease.deviceId,
      occurredAt: Timestamp.fromMillis(lease.startedAt),
      // Read again, so that the entry of an account deleted in the meantime is anonymous.
      actor: await findNamedUser(context, lease.user.id),
    },
  );
  batch.create(context.collections.activity.doc(randomUUID()), entry);
}

function writeTakeOverEntry(
  { collections }: DatabaseContext,
  batch: WriteBatch,
  { previous, next: { lease, request }, now }: ControlChange,
): void {
  const isNewTakeOver = request?.status === 'forced' && previous.request?.status !== 'forced';
  if (!isNewTakeOver || lease?.deviceId !== request.deviceId) return;
  const entry = buildActivity(
    { type: 'tookOver' },
    {
      deviceId: request.deviceId,
      occurredAt: Timestamp.fromMillis(now),
      actor: request.user,
      subject: lease.user,
    },
  );
  batch.create(collections.activity.doc(randomUUID()), entry);
}

/** Adds to `batch` what clients can read of `change`: the VNC sessions and the activity entries. */
export async function writeDerivedDocuments(
  context: DatabaseContext,
  batch: WriteBatch,
  change: ControlChange,
): Promise<void> {
  writeTakeOverEntry(context, batch, change);
  await Promise.all([
    writeSessions(context, batch, change),
    writeOperatedEntry(context, batch, change),
  ]);
}
