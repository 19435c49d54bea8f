/** Renders the production entry as on a cold start without a network, from saved data alone. */
import './support/mockNativeModules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter, screen } from 'expo-router/testing-library';

import { CATALOGS } from '../../src/locales/catalogs';
import { useSessionStore } from '../../src/stores/sessionStore';
import savedData from '../fixtures/savedDataVersion1.json';
import { APP_ROUTES, resolveUrl } from '../support/appRoutes';
import '../../index';

const ROUTE_PARAMS = {
  actionType: 'push',
  deviceId: '11111111-1111-4111-8111-111111111111',
  groupId: '22222222-2222-4222-8222-222222222222',
  panelId: '33333333-3333-4333-8333-333333333333',
  projectId: '44444444-4444-4444-8444-444444444444',
};

/** The user as Firebase Authentication saves it. */
const AUTH_USER_KEY = 'firebase:authUser:demo-api-key:demo-panelhand@panelhand.example.com:443';
const AUTH_USER = {
  uid: savedData.session,
  emailVerified: false,
  isAnonymous: false,
  stsTokenManager: { refreshToken: 'refresh-token' },
};

// Jest has no require.context, so renderRouter loads the routes in place of startApp.
jest.mock('../../src/startApp', () => ({
  startApp: jest.requireActual('../../src/services/adapters').registerAdapters,
}));
jest.mock('expo-constants', () => {
  const defaultServer = jest.requireActual('../fixtures/savedDataVersion1.json').server;
  const expoConfig = { ...jest.requireActual('../../app.json').expo, extra: { defaultServer } };
  return { ...jest.requireActual('expo-constants'), __esModule: true, default: { expoConfig } };
});

beforeAll(async () => {
  globalThis.fetch = () => new Promise(() => {});
  await AsyncStorage.setItem(AUTH_USER_KEY, JSON.stringify(AUTH_USER));
  const entries = Object.entries(savedData);
  await AsyncStorage.multiSet(
    entries.map(([key, value]) => [key, JSON.stringify({ version: 1, value })]),
  );
});

async function openRoute(pattern) {
  const initialUrl = resolveUrl(pattern, ROUTE_PARAMS);
  renderRouter('src/app', { initialUrl });
  await screen.findAllByText(/./);
  expect(screen).toHavePathname(initialUrl.split('?')[0]);
}

function expectScreenToRender() {
  const { crash, notFound } = CATALOGS.en.common;
  expect(screen.queryByText(crash.heading)).not.toBeOnTheScreen();
  expect(screen.queryByText(notFound.heading)).not.toBeOnTheScreen();
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
}

describe('signed in', () => {
  test.each(APP_ROUTES.filter((route) => !route.isVisitorRoute))(
    '$pattern renders',
    async ({ pattern }) => {
      await openRoute(pattern);
      expectScreenToRender();
    },
  );

  test.each([
    ['/devices/[deviceId]', 'Filling line'],
    ['/groups/[groupId]', 'Bottling'],
    ['/local-panels/[panelId]', 'Palletiser'],
    ['/devices/[deviceId]/guests', 'Shift Lead'],
    ['/messages', 'Pressure high'],
    ['/projects', 'Filler screens'],
    ['/account', 'Service Engineer'],
  ])('%s shows data saved in format version 1', async (pattern, expectedText) => {
    await openRoute(pattern);
    expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
  });
});

describe('signed out', () => {
  test.each(APP_ROUTES.filter((route) => route.isVisitorRoute))(
    '$pattern renders',
    async ({ pattern }) => {
      await AsyncStorage.removeItem('session');
      useSessionStore.setState({ userId: null });
      await openRoute(pattern);
      expectScreenToRender();
    },
  );
});
