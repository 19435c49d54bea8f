import { mapValues } from 'es-toolkit';
import {
  collection,
  doc,
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Activity } from '@/shared/documents/activity';
import type { Alarm, AlarmRead } from '@/shared/documents/alarm';
import type { Device } from '@/shared/documents/device';
import type { Group, GroupMember } from '@/shared/documents/group';
import type { Project } from '@/shared/documents/project';
import type { Share } from '@/shared/documents/share';
import type { User } from '@/shared/documents/user';
import type { VncSession } from '@/shared/documents/vncSession';
import type { WithId } from '@/shared/documents/withId';

import { getConnection } from './connection';

/** The documents of each collection, as `readDocument` returns them. */
interface Documents {
  users: User;
  devices: Device;
  shares: Share;
  groups: Group;
  groupMembers: GroupMember;
  alarms: Alarm;
  alarmReads: AlarmRead;
  projects: Project;
  vncSessions: VncSession;
  activity: Activity;
}

export function getCollectionRef<Name extends keyof Documents>(name: Name) {
  return collection(getConnection().firestore, name) as CollectionReference<Documents[Name]>;
}

export function getDocumentRef<Name extends keyof Documents>(name: Name, id: string) {
  return doc(getCollectionRef(name), id);
}

/** Returns an untyped reference, for writing `Timestamp` values where the app reads numbers. */
export function getWriteRef(name: keyof Documents, id: string): DocumentReference {
  return doc(getConnection().firestore, name, id);
}

function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return value instanceof Timestamp ? value.toMillis() : mapValues(value, convertTimestamps);
}

/** Returns the document's id and fields, with each `Timestamp` converted to milliseconds. */
export function readDocument<Document>(
  snapshot: QueryDocumentSnapshot<Document>,
): WithId<Document> {
  return { ...(convertTimestamps(snapshot.data()) as Document), id: snapshot.id };
}
