import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createInstance } from 'i18next';
import Papa from 'papaparse';

import { createTimeFormatter } from '@/lib/formatTime';
import { CATALOGS } from '@/locales/catalogs';
import { NO_RIGHTS } from '@/shared/rights';

import { buildActivityCsv } from './activityCsv';

process.env.TZ = 'Asia/Shanghai';

const ENTRY = {
  type: 'watched',
  occurredAt: Date.parse('2026-03-01T20:30:05Z'),
  actorName: 'Guest',
  subjectName: null,
};

const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: CATALOGS.en } },
});

function buildCsv(fields, deviceName = 'Line 1') {
  return buildActivityCsv(deviceName, [{ ...ENTRY, ...fields }], t, createTimeFormatter('en'));
}

function exportRow(fields, deviceName?) {
  return Papa.parse(buildCsv(fields, deviceName), { header: true }).data[0];
}

test('a row holds the local time with its zone, and a duration in seconds', () => {
  assert.deepEqual(exportRow({ type: 'operated', durationMs: 240_400 }), {
    Time: '2026-03-02 04:30:05',
    'Time zone': 'UTC+08:00',
    Panel: 'Line 1',
    Event: 'Operated',
    By: 'Guest',
    'Affected user': '',
    'Duration (s)': '240',
    Details: 'For 4 minutes',
  });
});

test('the file starts with a byte order mark', () => {
  assert.equal(buildCsv({}).at(0), '\ufeff');
});

test('a share lists its rights and its end', () => {
  const rights = { ...NO_RIGHTS, canView: true, canOperate: true };
  const row = exportRow({ type: 'shared', rights, expiresAt: ENTRY.occurredAt });
  assert.equal(row.Details, 'View, Operate · until 2 Mar 2026 04:30');
});

test('an anonymous user is named as a deleted account', () => {
  const row = exportRow({ type: 'transferred', actorName: null });
  assert.deepEqual([row.By, row['Affected user']], ['Deleted account', 'Deleted account']);
});

test('an expiry has no actor', () => {
  assert.equal(exportRow({ type: 'shareExpired', actorName: null }).By, '');
});

for (const name of [
  '=1+1',
  '+8613800138000',
  '-2',
  '@SUM(A1)',
  '＝1+1',
  '007',
  '1-2',
  'May 5',
  'true',
]) {
  test(`the name ${name} is marked as text in every column`, () => {
    const row = exportRow({ type: 'transferred', actorName: name, subjectName: name }, name);
    assert.deepEqual([row.Panel, row.By, row['Affected user']], Array(3).fill(`'${name}`));
  });
}

test('a formula after a semicolon is marked as text', () => {
  assert.equal(exportRow({ actorName: 'Guest;=1+1;' }).By, "Guest;'=1+1;");
});

for (const name of ['维修工程师', 'Électricien', 'Guest, "night shift"']) {
  test(`the name ${name} is exported unchanged`, () => {
    assert.equal(exportRow({ actorName: name }).By, name);
  });
}
