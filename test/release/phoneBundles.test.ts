import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { globSync } from 'tinyglobby';

import { ROOT_DIRECTORY, runExpo } from './support/runExpo';

const PLATFORMS = ['android', 'ios'];
const SHIPPED_SOURCE = /^(index\.ts$|src\/|modules\/|assets\/)/;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'panelhand-export-'));

before(() =>
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', outputDirectory],
  ]),
);

after(() => rmSync(outputDirectory, { recursive: true }));

/** Returns the project's own files that the source map of `platform` lists. */
function listBundledSources(platform) {
  const [mapPath] = globSync(`**/js/${platform}/*.map`, { cwd: outputDirectory, absolute: true });
  return JSON.parse(readFileSync(mapPath, 'utf8'))
    .sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'))
    .map((source) => source.slice(1));
}

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds every route and the phone's adapters`, () => {
    const sources = new Set(listBundledSources(platform));
    const routes = globSync('src/app/**/*.tsx', { cwd: ROOT_DIRECTORY });
    const expectedSources = [...routes, 'modules/rfb/index.ts', 'modules/phone/openTcp.ts'];
    assert.deepEqual(
      expectedSources.filter((source) => !sources.has(source)),
      [],
    );
  });

  test(`the ${platform} bundle holds nothing of dev/, test/ or any test file`, () => {
    const unshippedSources = listBundledSources(platform).filter(
      (source) => !SHIPPED_SOURCE.test(source) || /\.test\.|testSupport/.test(source),
    );
    assert.deepEqual(unshippedSources, []);
  });
}
