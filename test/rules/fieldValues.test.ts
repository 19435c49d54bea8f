import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  collection,
  doc,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  companySchema,
  deviceNameSchema,
  groupNameSchema,
  notesSchema,
  usernameSchema,
} from '@/shared/validation/text';

import { COLLECTION_TABLE, getSamplePath, writeSample } from './support/collectionTable';
import { createRulesEnvironment, isAllowed } from './support/rulesEnvironment';

const TEXT_FIELDS = [
  ['users', 'username', usernameSchema],
  ['users', 'company', companySchema],
  ['devices', 'name', deviceNameSchema],
  ['devices', 'notes', notesSchema],
  ['groups', 'name', groupNameSchema],
];

const CHARACTERS = { Latin: 'a', Chinese: '泵', 'rare Chinese': '𠮷', emoji: '🔧' };

const INVALID_UPDATES = [
  ['users', { username: '' }],
  ['users', { username: 5 }],
  ['users', { language: 'xx' }],
  ['users', { alarmsReadUntil: 5 }],
  ['devices', { name: '' }],
  ['devices', { notes: null }],
  ['devices', { pushEnabled: 'yes' }],
  ['devices', { lat: 90.1 }],
  ['devices', { lng: -180.1 }],
  ['devices', { lat: null }],
  ['devices', { lat: null, lng: null, pinned: true }],
  ['devices', { vncAddress: { host: 'http://plant', port: 5900 } }],
  ['devices', { vncAddress: { host: 'plant', port: 65536 } }],
  ['devices', { vncAddress: { host: 'plant', port: 5900, password: 'secret' } }],
  ['groups', { name: '' }],
  ['alarmReads', { raisedAt: 5 }],
  ['projects', { previewUrl: 'http://example.com/preview.png' }],
  ['projects', { previewUrl: 'data:image/svg+xml;base64,AAAA' }],
];

const { adminDb, clients, listAllowedPeople } = await createRulesEnvironment();

async function canOwnerUpdate(collectionName, fields) {
  await writeSample(adminDb, collectionName);
  return isAllowed(updateDoc(doc(clients.owner, getSamplePath(collectionName)), fields));
}

function findLongestValidText(schema, character) {
  let text = '';
  while (schema.safeParse(text + character).success) text += character;
  return text;
}

function listActivity(client) {
  const filter = where('deviceId', '==', COLLECTION_TABLE.devices.id);
  return getDocsFromServer(query(collection(client, 'activity'), filter));
}

for (const [name, field, schema] of TEXT_FIELDS) {
  for (const [script, character] of Object.entries(CHARACTERS)) {
    test(`the rules and the app allow the same length of ${script} in ${name}.${field}`, async () => {
      const longestText = findLongestValidText(schema, character);
      assert.equal(await canOwnerUpdate(name, { [field]: longestText }), true);
      assert.equal(await canOwnerUpdate(name, { [field]: longestText + character }), false);
    });
  }
}

for (const [name, fields] of INVALID_UPDATES) {
  test(`${name} refuses ${JSON.stringify(fields)}`, async () => {
    assert.equal(await canOwnerUpdate(name, fields), false);
  });
}

for (const name of ['groups', 'alarmReads', 'projects']) {
  test(`${name} refuses a new document with a malformed id`, async () => {
    const request = setDoc(doc(clients.owner, name, 'malformed'), COLLECTION_TABLE[name].document);
    assert.equal(await isAllowed(request), false);
  });
}

test("the owner can clear a device's location", async () => {
  assert.equal(await canOwnerUpdate('devices', { lat: null, lng: null, pinned: false }), true);
});

test('after a transfer only the new owner reads the activity log', async () => {
  await writeSample(adminDb, 'devices', { ownerId: 'guest', guestIds: ['owner'] });
  assert.deepEqual(await listAllowedPeople(listActivity), ['guest']);
});

test('after a deletion nobody reads the activity log', async () => {
  await writeSample(adminDb, 'devices', { ownerId: null, guestIds: [] });
  assert.deepEqual(await listAllowedPeople(listActivity), []);
});
