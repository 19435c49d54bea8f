import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chunk, isSubset } from 'es-toolkit';
import pMap from 'p-map';

import type { DatabaseContext } from '../../functions/src/context';
import { getExisting } from '../../functions/src/database/snapshots';
import { matchesHash } from '../../functions/src/security/hashing';
import { buildUnit, type Unit, type UnitCredentials } from '../../functions/src/units/unit';
import { generateCredentials } from './credentials';
import { formatFactoryFile, parseFactoryFile } from './factoryFile';
import { renderLabelSheet } from './labelSheet';
import { writeSecretFile } from './writeSecretFile';

const UNITS_PER_REQUEST = 500;
const READ_CONCURRENCY = 4;

interface ProvisionOptions {
  serials: string[];
  outputDirectory: string;
  reportProgress(message: string): void;
}

interface ProvisionResult {
  /** The units in the output files. */
  provisionedCount: number;
  /** The serials that an earlier batch registered. They are unchanged, and in neither file. */
  skippedSerials: string[];
}

async function readRegisteredUnits({ db, collections }: DatabaseContext, serials: string[]) {
  const refs = serials.map((serial) => collections.units.doc(serial));
  const pages = await pMap(chunk(refs, UNITS_PER_REQUEST), (page) => getExisting(db, page), {
    concurrency: READ_CONCURRENCY,
  });
  return new Map(pages.flat().map((unit) => [unit.id, unit.data()]));
}

/** Returns the credentials that an interrupted run of the same batch wrote to `path`. */
async function readResumedBatch(path: string, serials: string[], newSerials: string[]) {
  const batch = parseFactoryFile(await readFile(path, 'utf8'));
  const batchSerials = batch?.map(({ serial }) => serial) ?? [];
  if (!batch || !isSubset(serials, batchSerials) || !isSubset(batchSerials, newSerials)) {
    throw new Error(`${path} exists and is not from this batch. Choose another --out directory.`);
  }
  return batch;
}

function assertSecretsMatch(batch: UnitCredentials[], registered: Map<string, Unit>): void {
  for (const { serial, secret } of batch) {
    const unit = registered.get(serial);
    if (unit && !matchesHash(secret, unit.secretHash)) {
      throw new Error(
        `${serial} is registered with another secret than the one in units.csv. ` +
          'Delete its row there and repeat the command.',
      );
    }
  }
}

/** Returns false for a unit whose label has been reissued since its batch was written. */
function hasCurrentKey({ serial, key }: UnitCredentials, registered: Map<string, Unit>): boolean {
  const unit = registered.get(serial);
  return !unit || matchesHash(key, unit.keyHash);
}

async function registerUnits(
  { db, collections }: DatabaseContext,
  units: UnitCredentials[],
  reportProgress: ProvisionOptions['reportProgress'],
): Promise<void> {
  let registeredCount = 0;
  for (const page of chunk(units, UNITS_PER_REQUEST)) {
    const batch = db.batch();
    for (const unit of page) batch.create(collections.units.doc(unit.serial), buildUnit(unit));
    await batch.commit().catch((cause: unknown) => {
      throw new Error(`Registration stopped (${cause}). Repeat the command to finish it.`, {
        cause,
      });
    });
    registeredCount += page.length;
    reportProgress(`Registered ${registeredCount} of ${units.length}`);
  }
}

/**
 * Registers the serials that are new, after their credentials are on disk. A repeated call with
 * the same `outputDirectory` reuses those credentials, and so finishes an interrupted one.
 */
export async function provisionUnits(
  context: DatabaseContext,
  { serials, outputDirectory, reportProgress }: ProvisionOptions,
): Promise<ProvisionResult> {
  const factoryPath = join(outputDirectory, 'units.csv');
  const registered = await readRegisteredUnits(context, serials);
  const newSerials = serials.filter((serial) => !registered.has(serial));

  const isResumed = existsSync(factoryPath);
  const batch = isResumed
    ? await readResumedBatch(factoryPath, serials, newSerials)
    : newSerials.map(generateCredentials);
  assertSecretsMatch(batch, registered);

  if (batch.length > 0) {
    const labels = batch.filter((unit) => hasCurrentKey(unit, registered));
    reportProgress(`Writing ${labels.length} labels`);
    if (!isResumed) await writeSecretFile(factoryPath, formatFactoryFile(batch));
    await writeSecretFile(join(outputDirectory, 'labels.html'), renderLabelSheet(labels));
    const newUnits = batch.filter(({ serial }) => !registered.has(serial));
    await registerUnits(context, newUnits, reportProgress);
  }

  const batchSerials = new Set(batch.map(({ serial }) => serial));
  const skippedSerials = serials.filter((serial) => !batchSerials.has(serial));
  return { provisionedCount: batch.length, skippedSerials };
}
