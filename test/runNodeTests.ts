/**
 * Runs test files on Node's test runner, which does not expand globs in Node 20.
 * Usage: tsx test/runNodeTests.ts DEFAULT_GLOB [GLOB...] [--node-option...]
 */
import { spawnSync } from 'node:child_process';

import { globSync } from 'tinyglobby';

import { OFFLINE_ENV } from '../dev/config';

const [defaultGlob, ...args] = process.argv.slice(2);
const nodeOptions = args.filter((arg) => arg.startsWith('--'));
const requestedGlobs = args.filter((arg) => !arg.startsWith('--'));
const globs = requestedGlobs.length > 0 ? requestedGlobs : [defaultGlob];
const files = globSync(globs, { ignore: ['**/node_modules/**'] }).sort();

if (files.length === 0) throw new Error(`No test file matches ${globs.join(', ')}`);

const { status } = spawnSync(
  process.execPath,
  ['--import', 'tsx', '--test', '--test-reporter=spec', ...nodeOptions, ...files],
  { stdio: 'inherit', env: { ...process.env, ...OFFLINE_ENV } },
);
process.exitCode = status ?? 1;
