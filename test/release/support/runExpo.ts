import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { execa } from 'execa';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
export const SAMPLE_ENV = parseEnv(
  readFileSync(path.join(ROOT_DIRECTORY, 'dev/sample.env'), 'utf8'),
);

/** Runs the Expo CLI with sample keys. A developer's own .env file is ignored. */
export function runExpo(args, { cwd = ROOT_DIRECTORY, env = {} } = {}) {
  return execa('expo', args, {
    cwd,
    preferLocal: true,
    localDir: ROOT_DIRECTORY,
    env: { ...SAMPLE_ENV, EXPO_NO_DOTENV: '1', CI: '1', ...env },
  });
}
