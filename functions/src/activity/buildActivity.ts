import type { Timestamp } from 'firebase-admin/firestore';

import type { Activity, ActivityEvent } from '@/shared/documents/activity';

export interface NamedUser {
  id: string;
  name: string;
}

interface ActivityDetails {
  deviceId: string;
  occurredAt: Timestamp;
  /** Null if the server caused the event. */
  actor: NamedUser | null;
  subject?: NamedUser;
}

/** Builds a log entry. Write it in the same commit as the change that it describes. */
export function buildActivity(
  event: ActivityEvent<Timestamp>,
  { deviceId, occurredAt, actor, subject }: ActivityDetails,
): Activity<Timestamp> {
  return {
    ...event,
    deviceId,
    occurredAt,
    actorId: actor?.id ?? null,
    actorName: actor?.name ?? null,
    subjectId: subject?.id ?? null,
    subjectName: subject?.name ?? null,
  };
}
