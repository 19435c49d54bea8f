import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

import { ROOT_DIRECTORY, runExpo, SAMPLE_ENV } from './support/runExpo';

const { Manifest } = configPlugins.AndroidConfig;

// Prebuild writes into the project, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'panelhand-prebuild-'));
let androidManifest;
let infoPlist;

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

before(async () => {
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });

  androidManifest = await Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  infoPlist = plist.default.parse(readProjectFile('ios/Panelhand/Info.plist'));
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('Android requests only the permissions that the app uses', () => {
  const permissions = androidManifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('Android backs up no app data', () => {
  assert.equal(Manifest.getMainApplication(androidManifest).$['android:allowBackup'], 'false');
});

test('Android can save 64 MB of data', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
});

test('both platforms allow a server on plain HTTP', () => {
  const { $: attributes } = Manifest.getMainApplication(androidManifest);
  assert.equal(attributes['android:usesCleartextTraffic'], 'true');
  // iOS ignores NSAllowsArbitraryLoads if NSAllowsLocalNetworking is present.
  assert.deepEqual({ ...infoPlist.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: true });
});

test('both platforms open panelhand:// links', () => {
  assert.ok(configPlugins.AndroidConfig.Scheme.hasScheme('panelhand', androidManifest));
  assert.ok(configPlugins.IOSConfig.Scheme.hasScheme('panelhand', infoPlist));
});

test('both platforms take their Maps key from the environment', () => {
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(androidManifest, 'com.google.android.geo.API_KEY'),
    SAMPLE_ENV.GOOGLE_MAPS_ANDROID_API_KEY,
  );
  assert.match(
    readProjectFile('ios/Panelhand/AppDelegate.swift'),
    new RegExp(SAMPLE_ENV.GOOGLE_MAPS_IOS_API_KEY),
  );
});

test("both platforms have the app's identifier", () => {
  assert.match(
    readProjectFile('android/app/build.gradle'),
    /applicationId 'app\.panelhand\.mobile'/,
  );
  assert.match(
    readProjectFile('ios/Panelhand.xcodeproj/project.pbxproj'),
    /app\.panelhand\.mobile/,
  );
});

test('iOS explains the camera and the local network, and asks for nothing else', () => {
  const descriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(Object.fromEntries(descriptions), {
    NSCameraUsageDescription: 'Panelhand uses the camera to scan the QR code on a panel.',
    NSLocalNetworkUsageDescription:
      'Panelhand finds panels on this network and shows their screens.',
  });
});

test('a build without a key fails with the name of that key', async () => {
  const build = runExpo(['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { GOOGLE_MAPS_IOS_API_KEY: '' },
  });
  await assert.rejects(build, /Missing environment variables: GOOGLE_MAPS_IOS_API_KEY\./);
});
