import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';

import { hasErrorCode } from '@/shared/errors';
import { serialSchema } from '@/shared/validation/label';

import { createDatabaseContext, type DatabaseContext } from '../../functions/src/context';
import { freeUnit } from '../../functions/src/devices/freeUnit';
import { resolveUserPath, runCommand } from '../cli/runCommand';
import { readEnvironment } from '../cli/settings';
import { parseSerials } from './parseSerials';
import { provisionUnits } from './provisionUnits';
import { reissueLabel } from './reissueLabel';

const MAX_FILE_MEGABYTES = 20;

const USAGE = `Usage: npm run provision -- ARGUMENTS

  FILE --out DIR      Register the serials in a CSV file; write units.csv and labels.html
  FILE --check        Only read the file and print its serials
  --reissue SERIAL    Replace a lost label; the previous key stops working
  --free SERIAL       Remove the unit's owner and guests, so that its label adds it again

  --out DIR           Where to write (default: provisioned)
  --project ID        The Firebase project (default: FIREBASE_PROJECT_ID in .env)

Sign in first with "gcloud auth application-default login". See docs/deployment.md.`;

const OPTIONS = {
  out: { type: 'string', default: 'provisioned' },
  project: { type: 'string' },
  check: { type: 'boolean' },
  reissue: { type: 'string' },
  free: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

function connectToProject(projectId = readEnvironment().FIREBASE_PROJECT_ID): DatabaseContext {
  if (!projectId) throw new Error('Pass --project ID, or set FIREBASE_PROJECT_ID in .env.');
  console.error(`Using project ${projectId}`);
  return createDatabaseContext(initializeApp({ projectId }));
}

async function readSerials(file: string): Promise<string[]> {
  const path = resolveUserPath(file);
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1e6) {
    throw new Error(`${file} is larger than ${MAX_FILE_MEGABYTES} MB. Split it into batches.`);
  }
  return parseSerials(await readFile(path, 'utf8'));
}

async function runBatch(context: DatabaseContext, serials: string[], outputDirectory: string) {
  const options = { serials, outputDirectory, reportProgress: console.error };
  const { provisionedCount, skippedSerials } = await provisionUnits(context, options);
  for (const serial of skippedSerials) console.log(`Skipped ${serial}: already registered.`);
  console.log(`Units provisioned: ${provisionedCount}. Skipped: ${skippedSerials.length}.`);
  if (provisionedCount > 0) {
    console.log(`${outputDirectory} has labels.html and units.csv, the only copy of the secrets.`);
  }
}

/** Runs `action` on the unit whose serial was typed as `text`, and prints the returned message. */
async function runOnUnit(text: string, action: (serial: string) => Promise<string>) {
  const serial = serialSchema.safeParse(text).data;
  if (!serial) throw new Error(`"${text}" is not a serial (4 to 32 letters and digits).`);
  try {
    console.log(await action(serial));
  } catch (error) {
    throw hasErrorCode(error, 'unknown-serial') ? new Error(`${serial} is not registered.`) : error;
  }
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const { project, check, reissue, free, help } = values;
  const outputDirectory = resolveUserPath(values.out);
  if (help) return console.log(USAGE);

  const [target, ...otherTargets] = [...positionals, reissue, free].filter(Boolean);
  if (!target || otherTargets.length > 0 || (check && positionals.length === 0)) {
    throw new Error(USAGE);
  }

  if (reissue) {
    return runOnUnit(reissue, async (serial) => {
      const labelPath = await reissueLabel(connectToProject(project), serial, outputDirectory);
      return `Wrote ${labelPath}. The previous label of ${serial} no longer works.`;
    });
  }
  if (free) {
    return runOnUnit(free, async (serial) => {
      const wasOwned = await freeUnit(connectToProject(project), serial);
      return wasOwned ? `Freed ${serial}.` : `${serial} has no owner.`;
    });
  }

  const serials = await readSerials(target);
  if (check) return console.log(serials.join('\n'));
  await runBatch(connectToProject(project), serials, outputDirectory);
});
