import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

const OWNER_ONLY_MODE = 0o600;

/** Writes a file that only its owner can read. `path` exists only once all of it is on disk. */
export async function writeSecretFile(
  path: string,
  content: string | AsyncIterable<string>,
): Promise<void> {
  const partialPath = `${path}.partial`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(partialPath, content, { mode: OWNER_ONLY_MODE, flush: true });
  await rename(partialPath, path);
}
