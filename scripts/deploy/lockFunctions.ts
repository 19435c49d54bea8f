/** Derives the functions' lock file from the root's, so that the tested versions are deployed. */
import { copyFile, readFile } from 'node:fs/promises';

import { execa } from 'execa';

import manifest from '../../functions/package.json' with { type: 'json' };

const { packages } = JSON.parse(await readFile('package-lock.json', 'utf8'));
const assignments = Object.keys(manifest.dependencies).map(
  (name) => `dependencies.${name}=${packages[`node_modules/${name}`].version}`,
);

const runInFunctions = execa({ cwd: 'functions', stdio: 'inherit' });
await runInFunctions`npm pkg set ${assignments}`;
await copyFile('package-lock.json', 'functions/package-lock.json');
await runInFunctions`npm install --package-lock-only --omit-lockfile-registry-resolved --no-audit`;
