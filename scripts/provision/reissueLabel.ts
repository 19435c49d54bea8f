import { join } from 'node:path';

import { AppError } from '@/shared/errors';

import type { DatabaseContext } from '../../functions/src/context';
import { hashText } from '../../functions/src/security/hashing';
import { generateKey } from './credentials';
import { renderLabelSheet } from './labelSheet';
import { writeSecretFile } from './writeSecretFile';

/** Replaces only the unit's key, which voids its previous label. Returns the new label's path. */
export async function reissueLabel(
  { collections }: DatabaseContext,
  serial: string,
  outputDirectory: string,
): Promise<string> {
  const unitRef = collections.units.doc(serial);
  if (!(await unitRef.get()).exists) throw new AppError('unknown-serial');

  const key = generateKey();
  const labelPath = join(outputDirectory, `label-${serial}.html`);
  await writeSecretFile(labelPath, renderLabelSheet([{ serial, key }]));
  await unitRef.update({ keyHash: hashText(key) });
  return labelPath;
}
