import { orderBy } from 'es-toolkit';
import { query, where } from 'firebase/firestore';

import { getCollectionRef } from '../firebase/documents';
import { watchQuery } from '../firebase/listeners';
import { watchWithOfflineCache } from '../storage/offlineCache';
import { limitSavedPreviews, savedProjectsSchema, type ListedProject } from './savedProjects';

/** Emits the user's projects, newest first. */
export function watchProjects(userId: string, onProjects: (projects: ListedProject[]) => void) {
  const projectQuery = query(getCollectionRef('projects'), where('userId', '==', userId));
  return watchWithOfflineCache(
    {
      userId,
      name: 'projects',
      schema: savedProjectsSchema,
      watch: (onValue) =>
        watchQuery(projectQuery, (projects) =>
          onValue(orderBy(projects, ['downloadedAt'], ['desc'])),
        ),
      limitSavedCopy: limitSavedPreviews,
    },
    onProjects,
  );
}
