import { compact } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';
import { v5 as uuidV5 } from 'uuid';

import type { Alarm } from '@/shared/documents/alarm';

import type { DatabaseContext } from '../context';
import { getEffectiveRights } from '../devices/access';
import type { DeviceState } from '../devices/deviceState';

const ALARM_ID_NAMESPACE = '6f1c1f0e-52b7-4c5e-9d0a-3b8e7a41c9d2';

interface AlarmEvent extends Pick<Alarm<Timestamp>, 'type' | 'raisedAt'> {
  /** Identifies the event among the unit's events of this type. */
  eventKey: string | number;
  text?: string;
}

type AlarmSource = Pick<DeviceState, 'deviceId' | 'device' | 'shares'>;

function getRecipientIds({ device, shares }: AlarmSource, now: number): string[] {
  const guestIds = shares
    .filter((share) => getEffectiveRights(share.guestId, device, share, now).canReceiveAlarms)
    .map((share) => share.guestId);
  return compact([device.ownerId, ...guestIds]);
}

/** The same event always gets the same `ref`, so `create` stores it at most once. */
export function buildAlarm(
  { collections }: DatabaseContext,
  source: AlarmSource,
  { type, eventKey, raisedAt, text = '' }: AlarmEvent,
) {
  const { name, serial, pushEnabled } = source.device;
  const alarmId = uuidV5(`${serial}:${type}:${eventKey}`, ALARM_ID_NAMESPACE);
  const data: Alarm<Timestamp> = {
    deviceId: source.deviceId,
    deviceName: name,
    serial,
    type,
    text,
    raisedAt,
    recipientIds: getRecipientIds(source, raisedAt.toMillis()),
    pushEnabled,
    acknowledgement: null,
  };
  return { ref: collections.alarms.doc(alarmId), data };
}
