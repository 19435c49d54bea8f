import { ALL_RIGHTS } from '@/shared/rights';

const DEVICE_ID = '00000000-0000-4000-8000-00000000000d';
const GROUP_ID = '00000000-0000-4000-8000-00000000000b';
const ALARM_ID = '00000000-0000-4000-8000-00000000000a';
const OTHER_ID = '00000000-0000-4000-8000-00000000000f';
const TIME = new Date('2026-01-01T00:00:00Z');

const PRIVATE_COLLECTIONS = [
  'units',
  'identifiers',
  'codes',
  'jobs',
  'rateLimits',
  'requests',
  'messagingLinks',
  'groupMemberIndexes',
  'unitControls',
];

/**
 * One row per collection:
 * - `id` and `document`: a valid sample, which belongs to `owner`.
 * - `allowed`: who may get, create, update and delete it. A missing method is denied to all.
 * - `queries`: the filters that the app lists it with, and who may run each.
 * - `clientFields`: a new valid value of each field that its owner may write.
 */
export const COLLECTION_TABLE = {
  users: {
    id: 'owner',
    document: {
      username: 'Owner',
      phone: null,
      email: 'owner@example.com',
      company: null,
      language: 'en',
      messagingLinked: false,
      alarmsReadUntil: null,
      createdAt: TIME,
    },
    allowed: { get: ['owner'], update: ['owner'] },
    clientFields: { username: 'Engineer', company: 'Plant', language: 'zh', alarmsReadUntil: TIME },
  },
  devices: {
    id: DEVICE_ID,
    document: {
      serial: 'PH0001',
      name: 'Line 1',
      notes: '',
      ownerId: 'owner',
      guestIds: ['guest'],
      online: false,
      onlineSince: null,
      lat: 48,
      lng: 11,
      pinned: false,
      pushEnabled: true,
      vncAddress: null,
      revocationPending: true,
      createdAt: TIME,
    },
    allowed: { get: ['owner', 'guest'], update: ['owner'] },
    queries: [
      { filter: ['ownerId', '==', 'owner'], allowed: ['owner'] },
      { filter: ['guestIds', 'array-contains', 'guest'], allowed: ['guest'] },
      { filter: ['ownerId', '==', null], allowed: [] },
    ],
    clientFields: {
      name: 'Line 2',
      notes: 'Cabinet 4',
      pushEnabled: false,
      lat: 0,
      lng: -180,
      pinned: true,
      vncAddress: { host: 'plant.example.com', port: 5901 },
    },
  },
  shares: {
    id: `${DEVICE_ID}_guest`,
    document: {
      ...ALL_RIGHTS,
      deviceId: DEVICE_ID,
      guestId: 'guest',
      guestName: 'Guest',
      ownerId: 'owner',
      ownerName: 'Owner',
      expiresAt: null,
      createdAt: TIME,
    },
    allowed: { get: ['owner', 'guest'] },
    queries: [
      { filter: ['ownerId', '==', 'owner'], allowed: ['owner'] },
      { filter: ['guestId', '==', 'guest'], allowed: ['guest'] },
      { filter: ['deviceId', '==', DEVICE_ID], allowed: [] },
    ],
  },
  groups: {
    id: GROUP_ID,
    document: { userId: 'owner', name: 'Site 1' },
    allowed: { get: ['owner'], create: ['owner'], update: ['owner'] },
    queries: [{ filter: ['userId', '==', 'owner'], allowed: ['owner'] }],
    clientFields: { name: 'Site 2' },
  },
  groupMembers: {
    id: `${GROUP_ID}_${DEVICE_ID}`,
    document: { groupId: GROUP_ID, deviceId: DEVICE_ID, userId: 'owner' },
    allowed: { get: ['owner'] },
    queries: [{ filter: ['userId', '==', 'owner'], allowed: ['owner'] }],
  },
  // Raised while the former guest had the alarm right, and before the guest was added.
  alarms: {
    id: ALARM_ID,
    document: {
      deviceId: DEVICE_ID,
      deviceName: 'Line 1',
      serial: 'PH0001',
      type: 'offline',
      text: '',
      raisedAt: TIME,
      recipientIds: ['owner', 'formerGuest'],
      pushEnabled: true,
      acknowledgement: null,
    },
    allowed: { get: ['owner', 'formerGuest'] },
    queries: [
      { filter: ['recipientIds', 'array-contains', 'owner'], allowed: ['owner'] },
      { filter: ['recipientIds', 'array-contains', 'formerGuest'], allowed: ['formerGuest'] },
      { filter: ['deviceId', '==', DEVICE_ID], allowed: [] },
    ],
  },
  alarmReads: {
    id: `owner_${ALARM_ID}`,
    document: { userId: 'owner', alarmId: ALARM_ID, raisedAt: TIME },
    allowed: { get: ['owner'], create: ['owner'], update: ['owner'], delete: ['owner'] },
    queries: [{ filter: ['userId', '==', 'owner'], allowed: ['owner'] }],
    clientFields: { raisedAt: new Date(0) },
  },
  projects: {
    id: OTHER_ID,
    document: {
      userId: 'owner',
      name: 'Filler',
      version: '1.0',
      downloadedAt: TIME,
      previewUrl: 'https://example.com/preview.png',
    },
    allowed: { get: ['owner'], create: ['owner'], update: ['owner'], delete: ['owner'] },
    queries: [{ filter: ['userId', '==', 'owner'], allowed: ['owner'] }],
    clientFields: {
      name: 'Capper',
      version: '2.0',
      downloadedAt: new Date(0),
      previewUrl: 'data:image/png;base64,AAAA',
    },
  },
  vncSessions: {
    id: DEVICE_ID,
    document: {
      deviceId: DEVICE_ID,
      serial: 'PH0001',
      occupiedBy: 'Guest',
      occupantId: 'guest',
      state: 'occupied',
      expiresAt: TIME,
      requestStatus: null,
    },
    allowed: { get: ['owner', 'guest'] },
  },
  activity: {
    id: OTHER_ID,
    document: {
      type: 'guestLeft',
      deviceId: DEVICE_ID,
      occurredAt: TIME,
      actorId: 'formerGuest',
      actorName: 'Former Guest',
      subjectId: 'formerGuest',
      subjectName: 'Former Guest',
    },
    allowed: { get: ['owner'] },
    queries: [
      { filter: ['deviceId', '==', DEVICE_ID], allowed: ['owner'] },
      { filter: ['actorId', '==', 'formerGuest'], allowed: [] },
    ],
  },
  // The sample names its user in every way that a careless rule might match.
  ...Object.fromEntries(
    PRIVATE_COLLECTIONS.map((name) => [
      name,
      { id: 'owner', document: { userId: 'owner', deviceId: DEVICE_ID }, allowed: {} },
    ]),
  ),
};

export function getSamplePath(collectionName) {
  return `${collectionName}/${COLLECTION_TABLE[collectionName].id}`;
}

export function writeSample(adminDb, collectionName, fields = {}) {
  const { document } = COLLECTION_TABLE[collectionName];
  return adminDb.doc(getSamplePath(collectionName)).set({ ...document, ...fields });
}
