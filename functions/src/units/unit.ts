import { randomInt } from 'node:crypto';

import type { Timestamp } from 'firebase-admin/firestore';

import type { Label } from '@/shared/validation/label';

import type { Snapshot } from '../database/snapshots';
import { hashText } from '../security/hashing';

/**
 * Firestore limits a sequential index to 500 writes/s, so the deadline index is sharded. The query
 * has three filters per shard, and Firestore allows 30 `in` values and 100 filters.
 */
export const UNIT_SHARD_COUNT = 30;

/** Clears the reported fields that would show a unit's next owner the previous owner's site. */
export const CLEARED_SITE_FIELDS = { lat: null, lng: null, vnc: null };

/** The VNC access that a panel reported in its last heartbeat. */
export interface ReportedVnc {
  hosts: string[];
  port: number;
  name: string;
  password: string | null;
  viewPassword: string | null;
  /** The epoch for which the panel generated these passwords. */
  epoch: number;
}

/** `units/{serial}`: one piece of hardware. No client can read it. */
export interface Unit {
  keyHash: string;
  secretHash: string;
  /** The device that the unit is bound to, or null if nobody owns it. */
  deviceId: string | null;
  online: boolean;
  onlineSince: Timestamp | null;
  lastHeartbeatAt: Timestamp | null;
  shard: number;
  /** The reported position. It changes only when the panel reports one 50 m or more away. */
  lat: number | null;
  lng: number | null;
  vnc: ReportedVnc | null;
  /** An increment makes the panel replace its VNC passwords and disconnect its viewers. */
  epoch: number;
  /** The epoch in effect on the panel at its last heartbeat. */
  appliedEpoch: number;
}

export type UnitSnapshot = Snapshot<Unit>;

export interface UnitCredentials extends Label {
  secret: string;
}

export function buildUnit({ key, secret }: UnitCredentials): Unit {
  return {
    keyHash: hashText(key),
    secretHash: hashText(secret),
    deviceId: null,
    online: false,
    onlineSince: null,
    lastHeartbeatAt: null,
    shard: randomInt(UNIT_SHARD_COUNT),
    lat: null,
    lng: null,
    vnc: null,
    epoch: 0,
    appliedEpoch: 0,
  };
}
