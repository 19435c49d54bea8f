import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { execa } from 'execa';
import { WriteBatch } from 'firebase-admin/firestore';
import decodeQrCode from 'jsqr';
import Papa from 'papaparse';

import { parseLabelUrl } from '@/shared/validation/label';

import { provisionUnits } from '../../scripts/provision/provisionUnits';
import { reissueLabel } from '../../scripts/provision/reissueLabel';
import { serveGateway } from './support/serveGateway';
import { createTestBackend } from './support/testBackend';

const QR_SIZE = 246;

const temporaryRoot = mkdtempSync(join(tmpdir(), 'provision-'));
after(() => rmSync(temporaryRoot, { recursive: true }));

function createWorkspace() {
  const backend = createTestBackend();
  const directory = mkdtempSync(join(temporaryRoot, 'run-'));
  const outputDirectory = join(directory, 'out');
  const factoryPath = join(outputDirectory, 'units.csv');
  const runOptions = { env: { INIT_CWD: directory }, reject: false };

  return {
    backend,
    directory,
    outputDirectory,
    factoryPath,
    provision: (serials, options = {}) =>
      provisionUnits(backend.context, {
        serials,
        outputDirectory,
        reportProgress() {},
        ...options,
      }),
    runCommand: (...args) =>
      execa(runOptions)`tsx scripts/provision/main.ts ${args} --project ${backend.projectId}`,
    readFactoryRows: () =>
      Papa.parse(readFileSync(factoryPath, 'utf8'), { header: true, skipEmptyLines: true }).data,
  };
}

async function scanFirstLabel(sheetPath) {
  const [svg] = /<svg.*?<\/svg>/s.exec(readFileSync(sheetPath, 'utf8'));
  const sizedSvg = svg.replace('<svg', `<svg width="${QR_SIZE}" height="${QR_SIZE}"`);
  const canvas = createCanvas(QR_SIZE, QR_SIZE).getContext('2d');
  canvas.drawImage(await loadImage(Buffer.from(sizedSvg)), 0, 0);
  const { data } = canvas.getImageData(0, 0, QR_SIZE, QR_SIZE);
  return parseLabelUrl(decodeQrCode(data, QR_SIZE, QR_SIZE).data);
}

test("a provisioned label adds the unit, and the unit's secret brings it online", async () => {
  const { backend, directory, outputDirectory, runCommand, readFactoryRows } = createWorkspace();
  writeFileSync(join(directory, 'serials.csv'), 'serial\nPH0001\n');
  const { stderr } = await runCommand('serials.csv', '--out', 'out');
  assert.match(stderr, /Registered 1 of 1/);

  const owner = await backend.addMember('Owner');
  const label = await scanFirstLabel(join(outputDirectory, 'labels.html'));
  const { deviceId } = await owner.call('addDevice', { ...label, name: 'Line 1' });
  await (await serveGateway(backend.context)).post('heartbeat', readFactoryRows()[0]);
  assert.equal((await backend.readDocument(`devices/${deviceId}`)).online, true);
});

test('a bad serial is named by row, and nothing is written', async () => {
  const { backend, directory, outputDirectory, runCommand } = createWorkspace();
  writeFileSync(join(directory, 'serials.csv'), 'serial\nPH0001\nPH?\n');
  const { exitCode, stderr } = await runCommand('serials.csv', '--out', 'out');
  assert.equal(exitCode, 1);
  assert.match(stderr, /^Row 3: "PH\?"/);
  assert.equal(existsSync(outputDirectory), false);
  assert.deepEqual(await backend.readCollection('units'), []);
});

test('--check prints the serials and registers none', async () => {
  const { backend, directory, runCommand } = createWorkspace();
  writeFileSync(join(directory, 'serials.csv'), 'serial\nph-0001\nPH0002\n');
  assert.equal((await runCommand('serials.csv', '--check')).stdout, 'PH0001\nPH0002');
  assert.deepEqual(await backend.readCollection('units'), []);
});

test('--free lets another account add the unit', async () => {
  const { backend, runCommand } = createWorkspace();
  const device = await backend.addDevice(await backend.addMember('Owner'));
  await runCommand('--free', device.serial.toLowerCase());
  const nextOwner = await backend.addMember('Next Owner');
  assert.equal((await nextOwner.call('addDevice', device)).alreadyAdded, false);
});

test('--reissue of an unknown serial fails with its name', async () => {
  const { exitCode, stderr } = await createWorkspace().runCommand('--reissue', 'PH0001');
  assert.equal(exitCode, 1);
  assert.match(stderr, /PH0001 is not registered/);
});

test('a reissued label replaces the previous one', async () => {
  const { backend, outputDirectory } = createWorkspace();
  const owner = await backend.addMember('Owner');
  const unit = await backend.addUnit();
  const labelPath = await reissueLabel(backend.context, unit.serial, outputDirectory);
  const addLabel = (label) => owner.call('addDevice', { ...label, name: 'Line 1' });
  await assert.rejects(addLabel(unit), { code: 'wrong-key' });
  await assert.doesNotReject(addLabel(await scanFirstLabel(labelPath)));
});

test('a reissue keeps the owner and the secret', async () => {
  const { backend, outputDirectory } = createWorkspace();
  const device = await backend.addDevice(await backend.addMember('Owner'));
  await reissueLabel(backend.context, device.serial, outputDirectory);
  await (await serveGateway(backend.context)).post('heartbeat', device);
  assert.equal((await backend.readDocument(`devices/${device.id}`)).online, true);
});

test('an existing unit is unchanged and is left out of the files', async () => {
  const { backend, provision, readFactoryRows } = createWorkspace();
  const { serial } = await backend.addUnit();
  const expectedUnit = await backend.readDocument(`units/${serial}`);
  const result = await provision([serial, 'PH0002']);
  assert.deepEqual(result, { provisionedCount: 1, skippedSerials: [serial] });
  assert.deepEqual(await backend.readDocument(`units/${serial}`), expectedUnit);
  assert.deepEqual(
    readFactoryRows().map((row) => row.serial),
    ['PH0002'],
  );
});

test('a secret is only in the factory file, which only its owner can read', async () => {
  const { backend, provision, readFactoryRows, outputDirectory, factoryPath } = createWorkspace();
  await provision(['PH0001']);
  const [{ secret }] = readFactoryRows();
  assert.ok(!readFileSync(join(outputDirectory, 'labels.html'), 'utf8').includes(secret));
  assert.ok(!JSON.stringify(await backend.readCollection('units')).includes(secret));
  assert.equal(statSync(factoryPath).mode & 0o077, 0);
});

test('no unit is registered if the files cannot be written', async () => {
  const { backend, provision, outputDirectory } = createWorkspace();
  writeFileSync(outputDirectory, 'a file, not a directory');
  await assert.rejects(provision(['PH0001']), { code: 'EEXIST' });
  assert.deepEqual(await backend.readCollection('units'), []);
});

test('the files of another batch are not overwritten', async () => {
  const { provision, readFactoryRows } = createWorkspace();
  await provision(['PH0001']);
  const expectedRows = readFactoryRows();
  await assert.rejects(provision(['PH0001', 'PH0002']), /Choose another --out directory/);
  assert.deepEqual(readFactoryRows(), expectedRows);
});

async function interruptProvisioning(t, provision) {
  const commit = t.mock.method(WriteBatch.prototype, 'commit', () => Promise.reject(new Error()));
  await assert.rejects(provision(['PH0001']), /Repeat the command/);
  commit.mock.restore();
}

test('fault: a repeated provision finishes an interrupted one with the same secrets', async (t) => {
  const { backend, provision, readFactoryRows } = createWorkspace();
  await interruptProvisioning(t, provision);
  const [credentials] = readFactoryRows();
  await provision(['PH0001']);
  const gateway = await serveGateway(backend.context);
  assert.equal((await gateway.post('heartbeat', credentials)).status, 200);
});

test('a resumed batch names a unit that another batch registered in between', async (t) => {
  const { provision, directory } = createWorkspace();
  await interruptProvisioning(t, provision);
  await provision(['PH0001'], { outputDirectory: join(directory, 'other') });
  await assert.rejects(provision(['PH0001']), /PH0001 is registered with another secret/);
});
