import { pick } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';

import type { Device } from '@/shared/documents/device';

import { buildAlarm } from '../alarms/buildAlarm';
import { getTimestamp, type DatabaseContext } from '../context';
import type { Heartbeat } from '../gateway/panelSchemas';
import { readBoundDevice, updateBoundDevice } from './boundDevices';
import { hasMoved } from './position';
import type { Unit, UnitSnapshot } from './unit';

export const HEARTBEAT_INTERVAL_SECONDS = 30;

/** The device is read and written only if one of these fields of its unit changes. */
const MIRRORED_FIELDS = ['online', 'lat', 'lng', 'appliedEpoch'] as const;

export interface HeartbeatReply {
  intervalSeconds: number;
  epoch: number;
}

function applyHeartbeat(unit: Unit, heartbeat: Heartbeat, now: Timestamp): Unit {
  return {
    ...unit,
    ...(hasMoved(unit, heartbeat) && pick(heartbeat, ['lat', 'lng'])),
    online: true,
    onlineSince: unit.online ? unit.onlineSince : now,
    lastHeartbeatAt: now,
    vnc: heartbeat.vnc,
    // A panel without a VNC server has no password to replace.
    appliedEpoch: heartbeat.vnc?.epoch ?? unit.epoch,
  };
}

function buildDeviceUpdate(unit: Unit, device: Device<Timestamp>): Partial<Device<Timestamp>> {
  return {
    ...(!device.pinned && unit.lat !== null && pick(unit, ['lat', 'lng'])),
    online: unit.online,
    onlineSince: unit.onlineSince,
    revocationPending: unit.appliedEpoch !== unit.epoch,
  };
}

/** Rejects with a write conflict if the unit or its device has changed since it was read. */
export async function recordHeartbeat(
  context: DatabaseContext,
  unit: UnitSnapshot,
  heartbeat: Heartbeat,
): Promise<HeartbeatReply> {
  const now = getTimestamp(context);
  const previous = unit.data();
  const next = applyHeartbeat(previous, heartbeat, now);
  const affectsDevice = MIRRORED_FIELDS.some((field) => next[field] !== previous[field]);
  const boundDevice = affectsDevice ? await readBoundDevice(context, unit) : undefined;

  const batch = context.db.batch();
  batch.update(unit.ref, next, { lastUpdateTime: unit.updateTime });
  if (boundDevice) {
    updateBoundDevice(context, batch, boundDevice, buildDeviceUpdate(next, boundDevice.device));
  }
  if (boundDevice && !previous.online) {
    const event = { type: 'online', eventKey: now.toMillis(), raisedAt: now } as const;
    const alarm = buildAlarm(context, boundDevice, event);
    batch.create(alarm.ref, alarm.data);
  }
  await batch.commit();

  return { intervalSeconds: HEARTBEAT_INTERVAL_SECONDS, epoch: next.epoch };
}
