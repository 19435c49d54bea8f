import assert from 'node:assert/strict';
import { test } from 'node:test';

import { range } from 'es-toolkit';

import { limitSavedPreviews } from './savedProjects';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const DATA_URL = 'data:image/png;base64,'.padEnd(400_000, 'A');
const HTTPS_URL = 'https://example.com/preview.png';

const PROJECTS = [
  ...range(20).map((index) => ({ id: String(index), previewUrl: DATA_URL })),
  { id: 'linked', previewUrl: HTTPS_URL },
];

test('twenty previews of the maximum size fit into one saved row', () => {
  assert.ok(JSON.stringify(limitSavedPreviews(PROJECTS)).length < ANDROID_ROW_LIMIT_BYTES);
});

test('every project is saved, with the first embedded previews and every HTTPS one', () => {
  assert.deepEqual(
    limitSavedPreviews(PROJECTS).map((project) => project.previewUrl),
    [DATA_URL, DATA_URL, ...Array(18).fill(null), HTTPS_URL],
  );
});
