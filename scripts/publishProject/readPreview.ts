import { readFile, stat } from 'node:fs/promises';

import { fileTypeFromBuffer } from 'file-type';

import { httpsUrlSchema } from '@/shared/validation/network';

import { resolveUserPath } from '../cli/runCommand';

/** In base64, this fits into the 400,000 characters that firestore.rules allows. */
export const MAX_PREVIEW_BYTES = 290_000;

const MEDIA_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

const formatSize = (byteCount: number) => `${Math.ceil(byteCount / 1000)} kB`;

async function readDataUrl(file: string): Promise<string> {
  const path = resolveUserPath(file);
  const { size } = await stat(path);
  if (size > MAX_PREVIEW_BYTES) {
    throw new Error(
      `${file} has ${formatSize(size)}, and the limit is ${formatSize(MAX_PREVIEW_BYTES)}. ` +
        'Save it as a smaller PNG, JPEG or WebP image, or pass an HTTPS URL.',
    );
  }

  const bytes = await readFile(path);
  const fileType = await fileTypeFromBuffer(bytes);
  if (!fileType || !MEDIA_TYPES.includes(fileType.mime)) {
    throw new Error(`${file} is not a PNG, JPEG or WebP image.`);
  }
  return `data:${fileType.mime};base64,${bytes.toString('base64')}`;
}

/** Returns the `previewUrl` for `source`, which is an HTTPS URL or the path of an image file. */
export async function readPreview(source: string): Promise<string> {
  if (!source.includes('://')) return readDataUrl(source);
  const url = httpsUrlSchema.safeParse(source).data;
  if (!url) throw new Error('--preview must be an image file or a URL that starts with https://.');
  return url;
}
