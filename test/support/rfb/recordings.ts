import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { PNG } from 'pngjs';

import type { PixelFormat } from '../../../modules/rfb/pixelFormat';
import { encodeHandshake } from './serverBytes';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../../fixtures/recordings');
const STREAM_EXTENSION = '.rfb.gz';

interface RecordingMetadata {
  width: number;
  height: number;
  pixelFormat: PixelFormat;
  encoding: string;
  scene: string;
  png: string;
  maxChannelError: number;
  /** The end offset in `stream` and the time in milliseconds of each update. */
  updates: [number, number][];
}

export interface Recording extends RecordingMetadata {
  name: string;
  /** The server's bytes up to and including ServerInit. */
  handshake: Buffer;
  /** The server's bytes after ServerInit. */
  stream: Buffer;
  /** The final picture, as captured from the server's display. */
  expectedRgba: Buffer;
}

export function loadRecordings(directory = FIXTURE_DIRECTORY): Recording[] {
  const fileNames = readdirSync(directory).filter((name) => name.endsWith(STREAM_EXTENSION));
  if (fileNames.length === 0) throw new Error(`${directory} has no ${STREAM_EXTENSION} file`);
  return fileNames
    .sort()
    .map((name) => loadRecording(directory, path.basename(name, STREAM_EXTENSION)));
}

function loadRecording(directory: string, name: string): Recording {
  const readFile = (fileName: string) => readFileSync(path.join(directory, fileName));
  const metadata: RecordingMetadata = JSON.parse(readFile(`${name}.json`).toString());
  return {
    ...metadata,
    name,
    handshake: encodeHandshake(metadata),
    stream: gunzipSync(readFile(name + STREAM_EXTENSION)),
    expectedRgba: PNG.sync.read(readFile(metadata.png)).data,
  };
}
