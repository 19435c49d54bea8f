import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { createCanvas } from '@napi-rs/canvas';

import { MAX_PREVIEW_BYTES, readPreview } from './readPreview';

const directory = mkdtempSync(path.join(tmpdir(), 'panelhand-preview-'));
after(() => rmSync(directory, { recursive: true }));

function writeTestFile(name, bytes) {
  const file = path.join(directory, name);
  writeFileSync(file, bytes);
  return file;
}

for (const mediaType of ['image/png', 'image/jpeg', 'image/webp']) {
  test(`an ${mediaType} file becomes a data URL of that type, whatever its extension`, async () => {
    const bytes = createCanvas(8, 8).toBuffer(mediaType);
    const expected = `data:${mediaType};base64,${bytes.toString('base64')}`;
    assert.equal(await readPreview(writeTestFile('main screen.JPG', bytes)), expected);
  });
}

test('a file above the limit is refused with its size and the limit', async () => {
  const file = writeTestFile('large.png', Buffer.alloc(MAX_PREVIEW_BYTES + 1));
  await assert.rejects(readPreview(file), /large\.png has 291 kB, and the limit is 290 kB/);
});

test('a file of another type is refused', async () => {
  for (const content of ['', '<svg/>', 'GIF89a']) {
    const file = writeTestFile('screen.png', content);
    await assert.rejects(readPreview(file), /is not a PNG, JPEG or WebP image/);
  }
});

test('an HTTPS URL is normalised, so that the rules accept it', async () => {
  assert.equal(await readPreview(' HTTPS://Example.com/A.png '), 'https://example.com/A.png');
});

test('an HTTP URL is refused', async () => {
  await assert.rejects(readPreview('http://example.com/a.png'), /starts with https:/);
});
