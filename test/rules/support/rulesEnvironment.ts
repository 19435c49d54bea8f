import { readFileSync } from 'node:fs';
import { after } from 'node:test';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';

import { createTestBackend } from '../../backend/support/testBackend';

export const RULES = readFileSync('firestore.rules', 'utf8');

/** `unverified` has the owner's user id, so only its missing `member` claim can deny it. */
const TOKENS = {
  owner: { userId: 'owner', claims: { member: true } },
  guest: { userId: 'guest', claims: { member: true } },
  formerGuest: { userId: 'formerGuest', claims: { member: true } },
  stranger: { userId: 'stranger', claims: { member: true } },
  unverified: { userId: 'owner', claims: { email_verified: true } },
  signedOut: null,
};

// The SDK logs every denied write as an error.
setLogLevel('silent');

/** Returns false if the rules deny `request`. Any other failure is thrown. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Loads the rules into an empty project. Returns a client for each person, and admin access. */
export async function createRulesEnvironment() {
  const { projectId, context } = createTestBackend();
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules: RULES } });
  after(() => environment.cleanup());

  const clients = mapValues(TOKENS, (token) =>
    token
      ? environment.authenticatedContext(token.userId, token.claims).firestore()
      : environment.unauthenticatedContext().firestore(),
  );

  /** Sends the request as each person in turn, and returns those whom the rules allow. */
  async function listAllowedPeople(sendRequest) {
    const allowedPeople = [];
    for (const [person, client] of Object.entries(clients)) {
      if (await isAllowed(sendRequest(client))) allowedPeople.push(person);
    }
    return allowedPeople;
  }

  return { adminDb: context.db, clients, listAllowedPeople };
}
