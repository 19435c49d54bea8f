import type { User } from '@/shared/documents/user';

import { commitWrites } from '../firebase/commitWrites';
import { getWriteRef } from '../firebase/documents';

type ProfileChanges = Partial<Pick<User, 'username' | 'company' | 'language'>>;

export function updateProfile(userId: string, changes: ProfileChanges): Promise<void> {
  return commitWrites((transaction) => transaction.update(getWriteRef('users', userId), changes));
}
