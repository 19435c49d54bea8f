import { query, where } from 'firebase/firestore';
import { z } from 'zod';

import { createExpiryFilter } from '@/fleet/expiryFilter';
import type { FleetDocuments } from '@/fleet/fleetDevice';

import { getCollectionRef } from '../firebase/documents';
import { watchQueries } from '../firebase/listeners';
import { getServerTime } from '../server/serverClock';
import { watchWithOfflineCache } from '../storage/offlineCache';

const savedDeviceSchema = z.object({
  id: z.string(),
  serial: z.string(),
  name: z.string(),
  notes: z.string(),
  ownerId: z.string().nullable(),
  guestIds: z.array(z.string()),
  online: z.boolean(),
  onlineSince: z.number().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  pinned: z.boolean(),
  pushEnabled: z.boolean(),
  vncAddress: z.object({ host: z.string(), port: z.number() }).nullable(),
  revocationPending: z.boolean(),
  createdAt: z.number(),
});

export const savedShareSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  guestId: z.string(),
  guestName: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  canView: z.boolean(),
  canOperate: z.boolean(),
  canReceiveAlarms: z.boolean(),
  expiresAt: z.number().nullable(),
  createdAt: z.number(),
});

const savedFleetSchema: z.ZodType<FleetDocuments> = z.object({
  ownedDevices: z.array(savedDeviceSchema),
  sharedDevices: z.array(savedDeviceSchema),
  shares: z.array(savedShareSchema),
});

/** Uses three listeners, whatever the size of the fleet. */
export function watchDevices(userId: string, onDocuments: (documents: FleetDocuments) => void) {
  const queries = {
    ownedDevices: query(getCollectionRef('devices'), where('ownerId', '==', userId)),
    sharedDevices: query(getCollectionRef('devices'), where('guestIds', 'array-contains', userId)),
    shares: query(getCollectionRef('shares'), where('guestId', '==', userId)),
  };
  const expiryFilter = createExpiryFilter(getServerTime, onDocuments);
  const unsubscribe = watchWithOfflineCache(
    {
      userId,
      name: 'devices',
      schema: savedFleetSchema,
      watch: (onValue) => watchQueries(queries, onValue),
    },
    expiryFilter.update,
  );
  return () => {
    unsubscribe();
    expiryFilter.stop();
  };
}
