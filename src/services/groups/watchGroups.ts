import { query, where } from 'firebase/firestore';
import { z } from 'zod';

import type { GroupDocuments } from '@/fleet/deviceGroup';

import { getCollectionRef } from '../firebase/documents';
import { watchQueries } from '../firebase/listeners';
import { watchWithOfflineCache } from '../storage/offlineCache';

const savedGroupsSchema: z.ZodType<GroupDocuments> = z.object({
  groups: z.array(z.object({ id: z.string(), userId: z.string(), name: z.string() })),
  members: z.array(z.object({ groupId: z.string(), deviceId: z.string(), userId: z.string() })),
});

export function watchGroups(userId: string, onDocuments: (documents: GroupDocuments) => void) {
  const queries = {
    groups: query(getCollectionRef('groups'), where('userId', '==', userId)),
    members: query(getCollectionRef('groupMembers'), where('userId', '==', userId)),
  };
  return watchWithOfflineCache(
    {
      userId,
      name: 'groups',
      schema: savedGroupsSchema,
      watch: (onValue) => watchQueries(queries, onValue),
    },
    onDocuments,
  );
}
