import { copyFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import type { FirebaseConfig } from '@/shared/health';

import manifest from '../../functions/package.json' with { type: 'json' };

/** Writes the directory that the Firebase CLI uploads. Returns the paths of the bundled sources. */
export async function packFunctions(
  { apiKey, appId, region }: FirebaseConfig,
  outputDirectory: string,
): Promise<string[]> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: ['functions/index.ts'],
    outfile: join(outputDirectory, manifest.main),
    external: Object.keys(manifest.dependencies),
    bundle: true,
    platform: 'node',
    metafile: true,
  });
  for (const name of ['package.json', 'package-lock.json']) {
    await copyFile(join('functions', name), join(outputDirectory, name));
  }
  const params = `PANELHAND_API_KEY=${apiKey}\nPANELHAND_APP_ID=${appId}\nPANELHAND_REGION=${region}\n`;
  await writeFile(join(outputDirectory, '.env'), params);
  return Object.keys(metafile.inputs);
}
