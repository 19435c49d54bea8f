import type {
  CollectionReference,
  DocumentData,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

import type { Activity } from '@/shared/documents/activity';
import type { Alarm, AlarmRead } from '@/shared/documents/alarm';
import type { Device } from '@/shared/documents/device';
import type { Group, GroupMember } from '@/shared/documents/group';
import type { Project } from '@/shared/documents/project';
import type { Share } from '@/shared/documents/share';
import type { User } from '@/shared/documents/user';
import type { VncSession } from '@/shared/documents/vncSession';

import type { Unit } from '../units/unit';

/** `identifiers/{sha256 of the verified e-mail address or phone number}` */
export interface IdentifierRecord {
  userId: string;
}

export function getCollection<Document extends DocumentData>(db: Firestore, name: string) {
  return db.collection(name) as CollectionReference<Document, Document>;
}

/** The collections that several domains use. A domain declares its private ones itself. */
export function getCollections(db: Firestore) {
  return {
    users: getCollection<User<Timestamp>>(db, 'users'),
    devices: getCollection<Device<Timestamp>>(db, 'devices'),
    shares: getCollection<Share<Timestamp>>(db, 'shares'),
    groups: getCollection<Group>(db, 'groups'),
    groupMembers: getCollection<GroupMember>(db, 'groupMembers'),
    alarms: getCollection<Alarm<Timestamp>>(db, 'alarms'),
    alarmReads: getCollection<AlarmRead<Timestamp>>(db, 'alarmReads'),
    projects: getCollection<Project<Timestamp>>(db, 'projects'),
    vncSessions: getCollection<VncSession<Timestamp>>(db, 'vncSessions'),
    activity: getCollection<Activity<Timestamp>>(db, 'activity'),
    units: getCollection<Unit>(db, 'units'),
    identifiers: getCollection<IdentifierRecord>(db, 'identifiers'),
  };
}

export type Collections = ReturnType<typeof getCollections>;
