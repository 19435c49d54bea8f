import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';
import { globSync } from 'tinyglobby';

import { OFFLINE_ENV } from '../../../dev/config';
import { hashText } from '../../../functions/src/security/hashing';

export const EXPORT_DIRECTORY = path.resolve('dev/browser/dist');

const HASH_FILE = path.join(EXPORT_DIRECTORY, 'source-hash');
const SOURCE_GLOBS = [
  '{src,modules,assets,patches,dev/browser,dev/bridge}/**',
  'dev/*.ts',
  '{app,firebase.dev,package-lock}.json',
];

function hashSources() {
  const files = globSync(SOURCE_GLOBS, { ignore: ['**/dist', '**/*.test.*', '**/*.d.ts'] }).sort();
  return hashText(files.map((file) => file + readFileSync(file, 'latin1')).join());
}

/** Playwright's global setup: exports the browser entry, unless the last export is current. */
export default async function exportApp() {
  const sourceHash = hashSources();
  if (existsSync(HASH_FILE) && readFileSync(HASH_FILE, 'utf8') === sourceHash) return;

  console.log('Exporting the browser entry…');
  await execa({ preferLocal: true, env: OFFLINE_ENV })`expo export dev/browser --platform web`;
  writeFileSync(HASH_FILE, sourceHash);
}
