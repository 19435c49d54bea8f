import { watchProfile } from '@/services/account/watchProfile';
import type { User } from '@/shared/documents/user';

import { createUserStore } from './createUserStore';

export const [useProfileStore, subscribeToProfile] = createUserStore<{ profile: User | null }>(
  { profile: null },
  (userId, setState) => watchProfile(userId, (profile) => setState({ profile })),
);
