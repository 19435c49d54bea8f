import { create } from 'zustand';

import {
  deferSessionEnd,
  savedUserId,
  signOutOfFirebase,
  watchSessionEnd,
} from '@/services/auth/session';
import { callApi } from '@/services/firebase/callApi';
import { clearOfflineCache } from '@/services/storage/offlineCache';
import { AppError } from '@/shared/errors';

import { startUserSubscriptions } from './userSubscriptions';

const DELETION_TIMEOUT_MS = 60_000;

interface SessionState {
  /** Null while signed out. */
  userId: string | null;
  /** True if the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ userId: null, hasExpired: false }));

/** Returns the id of the signed-in user, for an action on a member's screen. */
export function getUserId(): string {
  const { userId } = useSessionStore.getState();
  if (userId === null) throw new AppError('unauthenticated');
  return userId;
}

let subscriptions: (() => void)[] = [];

function activateSession(userId: string): void {
  subscriptions = [
    ...startUserSubscriptions(userId),
    watchSessionEnd(userId, () => void endSession({ hasExpired: true })),
  ];
  useSessionStore.setState({ userId, hasExpired: false });
}

async function endSession({ hasExpired }: Pick<SessionState, 'hasExpired'>): Promise<void> {
  useSessionStore.setState({ userId: null, hasExpired });
  for (const unsubscribe of subscriptions) unsubscribe();
  subscriptions = [];
  await savedUserId.remove();
}

export async function restoreSession(): Promise<void> {
  const userId = await savedUserId.load();
  if (userId !== null) activateSession(userId);
}

/** Call this after Firebase Authentication has signed in the member `userId`. */
export async function startSession(userId: string): Promise<void> {
  await savedUserId.save(userId);
  activateSession(userId);
}

/** Unlike an expiry, a deliberate sign-out also removes the user's cached lists. */
export async function signOut(): Promise<void> {
  const { userId } = useSessionStore.getState();
  await endSession({ hasExpired: false });
  if (userId !== null) await clearOfflineCache(userId);
  await signOutOfFirebase();
}

export function deleteAccount(password: string): Promise<void> {
  return deferSessionEnd(async () => {
    await callApi('deleteAccount', { password }, { timeoutMs: DELETION_TIMEOUT_MS });
    await signOut();
  });
}
