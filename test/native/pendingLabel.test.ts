import { getInitialURL } from 'expo-linking';
import { FirebaseError } from 'firebase/app';

import { getConnection } from '../../src/services/firebase/connection';
import { formatLabelUrl } from '../../src/shared/validation/label';
import { collectPendingLabels, takePendingLabel } from '../../src/stores/pendingLabelStore';
import { useSessionStore } from '../../src/stores/sessionStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getInitialURL: jest.fn(),
}));
jest.mock('firebase/functions', () => ({ httpsCallable: () => async () => ({ data: null }) }));
jest.mock('../../src/services/firebase/connection', () => ({ getConnection: jest.fn() }));
jest.mock('../../src/stores/userSubscriptions', () => ({}));
jest.useFakeTimers();

const LABEL = { serial: 'PH1001', key: 'ABCD2345' };

const createFailingUser = (code) => ({ getIdToken: () => Promise.reject(new FirebaseError(code)) });

/** Starts from the label's link with a saved session, and returns the label kept for Sign In. */
async function openLabelLink(currentUser) {
  const auth = { currentUser, authStateReady() {}, signOut: () => (auth.currentUser = null) };
  getConnection.mockReturnValue({ auth });
  getInitialURL.mockResolvedValue(formatLabelUrl(LABEL));
  useSessionStore.setState({ userId: 'owner' });
  collectPendingLabels();
  await jest.advanceTimersByTimeAsync(0);
  return takePendingLabel();
}

test('a label is kept if Firebase Authentication has dropped the saved user', async () => {
  expect(await openLabelLink(null)).toEqual(LABEL);
});

test('a label is kept if the server refuses the saved session', async () => {
  expect(await openLabelLink(createFailingUser('auth/user-token-expired'))).toEqual(LABEL);
});

test('a label is left to the router if the saved session is valid', async () => {
  expect(await openLabelLink({ getIdToken: async () => 'token' })).toBeNull();
});

test('a label is left to the router if the saved session cannot be checked', async () => {
  expect(await openLabelLink(createFailingUser('auth/network-request-failed'))).toBeNull();
});
