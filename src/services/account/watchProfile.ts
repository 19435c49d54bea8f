import { z } from 'zod';

import { LANGUAGES, type User } from '@/shared/documents/user';

import { getDocumentRef } from '../firebase/documents';
import { watchDocument } from '../firebase/listeners';
import { watchWithOfflineCache } from '../storage/offlineCache';

const savedProfileSchema: z.ZodType<User | null> = z
  .object({
    username: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    company: z.string().nullable(),
    language: z.enum(LANGUAGES),
    messagingLinked: z.boolean(),
    alarmsReadUntil: z.number().nullable(),
    createdAt: z.number(),
  })
  .nullable();

export function watchProfile(userId: string, onProfile: (profile: User | null) => void) {
  return watchWithOfflineCache(
    {
      userId,
      name: 'profile',
      schema: savedProfileSchema,
      watch: (onValue) => watchDocument(getDocumentRef('users', userId), onValue),
    },
    onProfile,
  );
}
