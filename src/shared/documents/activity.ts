import type { Rights } from '../rights';

export type ActivityEvent<Time = number> =
  | { type: 'added'; serial: string }
  | { type: 'replaced'; serial: string; previousSerial: string }
  /** By `requestId` the server recognises a retry, whose caller is no longer the owner. */
  | { type: 'transferred' | 'deleted'; requestId?: string }
  | { type: 'shared' | 'shareChanged'; rights: Rights; expiresAt: Time | null }
  | { type: 'guestRemoved' | 'guestLeft' | 'shareExpired' }
  | { type: 'tookOver' }
  | { type: 'watched' }
  | { type: 'operated'; durationMs: number };

/** `activity/{uuid}`. Ids and names are null for the server itself and for deleted accounts. */
export type Activity<Time = number> = ActivityEvent<Time> & {
  deviceId: string;
  occurredAt: Time;
  actorId: string | null;
  actorName: string | null;
  /** The user whom the event affects, such as the guest or the new owner. */
  subjectId: string | null;
  subjectName: string | null;
};
