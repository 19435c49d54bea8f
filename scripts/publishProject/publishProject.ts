import { randomUUID } from 'node:crypto';

import { signInWithCustomToken } from 'firebase/auth';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { v5 as uuidV5 } from 'uuid';

import type { FirebaseServices } from '@/platform/firebaseWiring';
import type { ApiRequest, OperationInput, OperationOutput } from '@/shared/api/operations';
import type { Project } from '@/shared/documents/project';
import { getApiErrorDetails } from '@/shared/errors';

const PROJECT_ID_NAMESPACE = 'b0d1f7a4-8c35-4e0b-a6f2-5d97c3e41a68';

type SignIn = 'signInWithPassword';

/** Signs in through the `api` function, which accepts mobile numbers too. Returns the user id. */
export async function signIn(
  { auth, functions }: FirebaseServices,
  input: OperationInput<SignIn>,
): Promise<string> {
  const callApi = httpsCallable<ApiRequest<SignIn>, OperationOutput<SignIn>>(functions, 'api');
  const request = { operation: 'signInWithPassword', input, requestId: randomUUID() } as const;
  const { data } = await callApi(request).catch((cause: unknown) => {
    const reason = getApiErrorDetails(cause)?.code.replaceAll('-', ' ') ?? 'no valid response';
    throw new Error(`Cannot sign in as ${input.identifier}: ${reason}`, { cause });
  });
  return (await signInWithCustomToken(auth, data.customToken)).user.uid;
}

/** Replaces the user's project of the same name and version, so that a retry adds no duplicate. */
export function publishProject(
  { firestore }: FirebaseServices,
  project: Omit<Project, 'downloadedAt'>,
): Promise<void> {
  const { userId, name, version } = project;
  const projectId = uuidV5(JSON.stringify([userId, name, version]), PROJECT_ID_NAMESPACE);
  const projectRef = doc(firestore, 'projects', projectId);
  // Without a connection, a transaction fails, whereas `setDoc` waits indefinitely.
  return runTransaction(firestore, async (transaction) => {
    transaction.set(projectRef, { ...project, downloadedAt: serverTimestamp() });
  });
}
