import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerAdapters } from '../../src/services/adapters';
import { readText, writeText } from '../../src/services/storage/chunkedText';
import {
  addLocalPanel,
  removeLocalPanel,
  useLocalPanelStore,
} from '../../src/stores/localPanelStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const MAX_ANDROID_ROW_BYTES = 2 * 1024 * 1024;

async function readRows() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, row]) => row ?? '');
}

function registerSecrets(secrets) {
  const secretStore = {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => secrets.set(key, value),
    deleteSecret: async (key) => secrets.delete(key),
  };
  registerAdapters({ secretStore });
}

beforeEach(() => AsyncStorage.clear());

test('a text of 6 MB is saved in rows that Android can read', async () => {
  await writeText('list', '灌'.repeat(2_000_000));
  const rowSizes = (await readRows()).map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(MAX_ANDROID_ROW_BYTES);
});

test.each([1, 499_999, 500_000, 500_001, 1_200_000])(
  'a text of %i characters replaces a longer one',
  async (length) => {
    const text = ''.padEnd(length, 'Line 12');
    await writeText('list', 'x'.repeat(2_000_000));
    await writeText('list', text);
    expect((await readText('list')) === text).toBe(true);
  },
);

test('a shorter text leaves nothing of a longer one', async () => {
  await writeText('list', 'x'.repeat(2_000_000));
  await writeText('list', 'Line 1');
  expect((await readRows()).join('')).toBe('Line 1');
});

test('no row ends inside a surrogate pair', async () => {
  await writeText('emoji', `x${'🏭'.repeat(600_000)}`);
  expect((await readRows()).map((row) => row.isWellFormed())).toEqual([true, true, true]);
});

test('a local panel that cannot be saved is not listed', async () => {
  registerSecrets(new Map());
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  const settings = { name: 'Palletiser', ip: '192.0.2.10', port: 5900, vncPassword: '' };
  await expect(addLocalPanel(settings)).rejects.toThrow('SQLITE_FULL');
  expect(useLocalPanelStore.getState().panels).toEqual([]);
});

test('a local panel whose removal cannot be saved keeps its password', async () => {
  const secrets = new Map([['vncPassword.palletiser', '111111']]);
  registerSecrets(secrets);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(removeLocalPanel('palletiser')).rejects.toThrow('SQLITE_FULL');
  expect(secrets.get('vncPassword.palletiser')).toBe('111111');
});
