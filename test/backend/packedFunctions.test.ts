import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { parseEnv } from 'node:util';

import { difference } from 'es-toolkit';
import { execa } from 'execa';

import { DEV_FIREBASE_CONFIG } from '../../dev/config';
import { createFunctions } from '../../functions/src/createFunctions';
import { packFunctions } from '../../scripts/deploy/packFunctions';

const SENDER_SETTINGS = {
  'no sender': {},
  'both senders': {
    smtp: { url: 'smtps://user:password@127.0.0.1', from: 'no-reply@example.com' },
    sms: { url: 'https://127.0.0.1/cgi-bin/sendsms' },
  },
};

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const directory = mkdtempSync(join(tmpdir(), 'functions-'));
after(() => rmSync(directory, { recursive: true }));

const sourcePaths = await packFunctions(DEV_FIREBASE_CONFIG, directory);
const packedFiles = readdirSync(directory);
const params = parseEnv(readFileSync(join(directory, '.env'), 'utf8'));
// The root's `npm ci` has put the same versions into npm's cache.
await execa({ cwd: directory })`npm ci --prefer-offline --no-audit --loglevel error`;

function runInstalledBinary(name, args, env) {
  const { projectId } = DEV_FIREBASE_CONFIG;
  const platformEnv = { GCLOUD_PROJECT: projectId, FIREBASE_CONFIG: JSON.stringify({ projectId }) };
  const options = {
    cwd: directory,
    env: { ...platformEnv, ...env },
    stderr: 'inherit',
    reject: false,
  };
  return execa(join(directory, 'node_modules/.bin', name), args, options);
}

/** Discovers the functions as the Firebase CLI does. */
async function readManifest() {
  const manifestPath = join(directory, 'manifest.json');
  await runInstalledBinary('firebase-functions', [], {
    FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
  });
  return readJson(manifestPath);
}

function readLockedVersions(lockPath) {
  return Object.entries(readJson(lockPath).packages)
    .filter(([path]) => path !== '')
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
}

const manifest = await readManifest();

test('the packed functions are one bundle, its lock file and its parameters', () => {
  assert.deepEqual(packedFiles.sort(), ['.env', 'index.cjs', 'package-lock.json', 'package.json']);
});

test('the bundle holds nothing of dev/, test/ or the app', () => {
  const allowedPath = /^(functions|src\/shared|node_modules)\//;
  assert.deepEqual(
    sourcePaths.filter((path) => !allowedPath.test(path)),
    [],
  );
});

test('the production entry exports every function', () => {
  const expectedNames = Object.keys(createFunctions(assert.fail, {}));
  assert.deepEqual(Object.keys(manifest.endpoints).sort(), expectedNames.sort());
});

test('the platform retries the alarm trigger, as a failed webhook requires', () => {
  const { eventTrigger } = manifest.endpoints.alarmCreated;
  assert.equal(eventTrigger.retry, true);
});

test('every declared parameter is packed with a value', () => {
  const declared = manifest.params.filter(({ type }) => type !== 'secret');
  assert.deepEqual(declared.map(({ name }) => name).sort(), Object.keys(params).sort());
});

for (const [description, senders] of Object.entries(SENDER_SETTINGS)) {
  test(`the installed gateway answers /health with ${description}`, async (t) => {
    const socketPath = join(directory, `${description}.sock`);
    const env = { ...params, PANELHAND_SENDERS: JSON.stringify(senders), PORT: socketPath };
    const server = runInstalledBinary('functions-framework', ['--target=gateway'], env);
    t.after(() => server.kill());
    await Promise.race([once(server.stdout, 'data'), server]);

    const [response] = await once(get({ socketPath, path: '/health' }), 'response');
    assert.deepEqual((await json(response)).firebase, DEV_FIREBASE_CONFIG);
  });
}

test('the deployed dependencies have the versions that are tested', () => {
  const deployedVersions = readLockedVersions('functions/package-lock.json');
  const untestedVersions = difference(deployedVersions, readLockedVersions('package-lock.json'));
  assert.deepEqual(untestedVersions, [], `Run "npm run functions:lock": ${untestedVersions}`);
});

test('the deployed rules are the rules that are tested', () => {
  assert.equal(
    readJson('firebase.json').firestore.rules,
    readJson('firebase.dev.json').firestore.rules,
  );
});
