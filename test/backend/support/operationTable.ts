import { VIEW_ONLY } from '../../support/sharing';

export const PEOPLE = ['owner', 'guest', 'formerGuest', 'stranger', 'unverified', 'signedOut'];

/** The outcomes of a call that succeeds. That of a refused call is its error code. */
export const WRITES = 'writes';
export const WRITES_NOTHING = 'writes nothing';

const NEW_EMAIL = 'new@example.com';
const NEW_PHONE = '+8613800138000';
const WEBHOOK_URL = 'https://chat.example.com/hook';
const GUESSED_PROOF = { code: '000000', password: 'guessed-password-1' };
const PROFILE = { username: 'Engineer', language: 'en' };

function expectOfMembers(owner, guest = owner, others = guest) {
  const nonMembers = 'unauthenticated';
  return {
    owner,
    guest,
    formerGuest: others,
    stranger: others,
    unverified: nonMembers,
    signedOut: nonMembers,
  };
}

function expectOfEveryone(outcome) {
  return Object.fromEntries(PEOPLE.map((person) => [person, outcome]));
}

const OWNER_ONLY = expectOfMembers(WRITES, 'not-owner');
const GROUP_OWNER_ONLY = expectOfMembers(WRITES, 'group-not-found');
const OWNER_AND_GUEST = expectOfMembers(WRITES, WRITES, 'permission-denied');
const IGNORED_UNLESS_OWNER = expectOfMembers(WRITES, WRITES_NOTHING);
const RECIPIENTS_ONLY = expectOfMembers(WRITES, WRITES, 'alarm-not-found');

/**
 * One row per operation. Every call names the owner's device, unit, group, alarm and lease.
 * - `expected`: the outcome for each person.
 * - `getInput(scenario, caller)`: further input.
 * - `setupCalls`: the operation that each named person calls first.
 */
export const OPERATION_TABLE = {
  addDevice: {
    expected: expectOfMembers(WRITES_NOTHING, 'already-owned'),
    getInput: ({ device }) => device,
  },
  replaceDevice: { expected: OWNER_ONLY, getInput: ({ freeUnit }) => freeUnit },
  transferDevice: { expected: OWNER_ONLY },
  deleteDevice: { expected: OWNER_ONLY },
  unpinDevice: { expected: OWNER_ONLY },
  shareDevice: {
    expected: { ...OWNER_ONLY, stranger: 'self-share' },
    getInput: ({ people }) => ({ identifier: people.stranger.email, rights: VIEW_ONLY }),
  },
  updateShare: { expected: OWNER_ONLY, getInput: () => ({ rights: VIEW_ONLY }) },
  removeGuest: { expected: OWNER_ONLY },
  releaseDevice: { expected: OWNER_ONLY },
  leaveDevice: { expected: expectOfMembers('not-guest', WRITES, 'not-guest') },
  runBulkAction: {
    expected: IGNORED_UNLESS_OWNER,
    getInput: () => ({ action: { type: 'delete' } }),
  },

  addGroupMembers: { expected: GROUP_OWNER_ONLY },
  removeGroupMembers: { expected: GROUP_OWNER_ONLY, setupCalls: { owner: 'addGroupMembers' } },
  deleteGroup: { expected: GROUP_OWNER_ONLY, setupCalls: { owner: 'addGroupMembers' } },

  getVncAccess: { expected: OWNER_AND_GUEST },
  acquireControl: { expected: OWNER_AND_GUEST },
  requestControl: { expected: OWNER_AND_GUEST },
  takeOverControl: { expected: expectOfMembers(WRITES, 'not-owner', 'permission-denied') },
  renewControl: {
    expected: expectOfMembers(WRITES, WRITES_NOTHING, 'permission-denied'),
    setupCalls: { owner: 'acquireControl' },
  },
  releaseControl: { expected: IGNORED_UNLESS_OWNER, setupCalls: { owner: 'acquireControl' } },
  withdrawControlRequest: {
    expected: IGNORED_UNLESS_OWNER,
    setupCalls: { owner: 'requestControl' },
  },
  declineControlRequest: {
    expected: IGNORED_UNLESS_OWNER,
    getInput: ({ people }) => ({ requesterId: people.guest.id }),
    setupCalls: { owner: 'acquireControl', guest: 'requestControl' },
  },

  acknowledgeAlarm: { expected: RECIPIENTS_ONLY },
  acknowledgeAlarms: { expected: RECIPIENTS_ONLY },

  // A sign-in gives nobody an advantage in the public operations: each needs a code or a password.
  requestCode: {
    expected: expectOfEveryone(WRITES),
    getInput: () => ({ ...PROFILE, identifier: NEW_EMAIL, purpose: 'register' }),
  },
  prepareEmailRegistration: {
    expected: expectOfEveryone('code-expired'),
    getInput: ({ people }) => ({ ...GUESSED_PROOF, identifier: people.owner.email }),
  },
  completeEmailRegistration: {
    expected: expectOfEveryone('code-expired'),
    getInput: ({ people: { owner } }) => ({
      ...GUESSED_PROOF,
      ...PROFILE,
      identifier: owner.email,
      userId: owner.id,
    }),
  },
  registerPhone: {
    expected: expectOfEveryone('code-expired'),
    getInput: () => ({ ...GUESSED_PROOF, ...PROFILE, identifier: NEW_PHONE }),
  },
  signInWithCode: {
    expected: expectOfEveryone('code-expired'),
    getInput: () => ({ ...GUESSED_PROOF, identifier: NEW_PHONE }),
  },
  signInWithPassword: {
    expected: expectOfEveryone('wrong-credentials'),
    getInput: ({ people }) => ({ ...GUESSED_PROOF, identifier: people.owner.email }),
  },
  resetPassword: {
    expected: expectOfEveryone('code-expired'),
    getInput: ({ people }) => ({ ...GUESSED_PROOF, identifier: people.owner.email }),
  },

  // These act on the caller's own account.
  requestIdentifierChange: {
    expected: expectOfMembers(WRITES),
    getInput: (scenario, { password }) => ({ ...PROFILE, identifier: NEW_EMAIL, password }),
  },
  changeIdentifier: {
    expected: expectOfMembers('code-expired'),
    getInput: () => ({ ...GUESSED_PROOF, identifier: NEW_EMAIL }),
  },
  requestMessagingLink: {
    expected: expectOfMembers(WRITES),
    getInput: () => ({ ...PROFILE, url: WEBHOOK_URL }),
  },
  linkMessaging: {
    expected: expectOfMembers('code-expired'),
    getInput: () => ({ ...GUESSED_PROOF, url: WEBHOOK_URL }),
  },
  // Only the owner has a link.
  unlinkMessaging: { expected: IGNORED_UNLESS_OWNER },
  checkSession: { expected: expectOfMembers(WRITES_NOTHING) },
  deleteAccount: {
    expected: expectOfMembers(WRITES),
    getInput: (scenario, { password }) => ({ password }),
  },
};
