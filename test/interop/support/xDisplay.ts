/** Reads and drives the X display of a server from `startVncServer`, without going through RFB. */
import { waitUntil } from '../../support/waitUntil';
import type { VncServer } from './vncServers';

const XWD_COLOUR_BYTES = 12;
const INPUT_EVENT_PATTERN =
  /^((?:Button|Key)(?:Press|Release)) event.*?root:\((\d+),(\d+)\).*?(?:button (\d+)|keysym \w+, (\w+))/gms;

/** Returns a pixel's colour as 0xRRGGBB. */
type GetColour = (x: number, y: number) => number;

/** Resolves to the display's true picture as RGBA bytes. */
export async function captureScreen(server: VncServer) {
  const { dump, width, height, bytesPerPixel, masks, getOffset } = await dumpRootWindow(server);
  const rgba = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const value = dump.readUIntLE(getOffset(x, y), bytesPerPixel);
      masks.forEach((mask, channel) => {
        rgba[(y * width + x) * 4 + channel] = Math.round(((value & mask) / mask) * 255);
      });
    }
  }
  return rgba;
}

/** Covers the screen with bands that make an encoder use each of its subencodings. */
export async function showTestPattern(server: VncServer) {
  const bands: GetColour[] = [
    () => 0xff0000,
    (x, y) => hashToColour(hashToColour(x * y) % 2),
    (x, y) => hashToColour(hashToColour(x * y) % 4),
    (x, y) => hashToColour(hashToColour(x * y) % 13),
    (x, y) => hashToColour(((x + y) >> 3) % 40),
    (x, y) => hashToColour((x >> 3) + y * server.width),
    (x, y) => ((x & 0xff) << 16) | ((y & 0xff) << 8) | (((x + y) >> 2) & 0xff),
    (x, y) => hashToColour(x + y * server.width),
  ];
  await showPicture(server, (x, y) => bands[(y >> 6) % bands.length]!(x, y));
}

/** Covers the screen with a picture. Its last pixel must differ from the screen's current one. */
export async function showPicture(server: VncServer, getColour: GetColour) {
  const { dump, width, height, bytesPerPixel, getOffset } = await dumpRootWindow(server);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      dump.writeUIntLE(getColour(x, y) % 256 ** bytesPerPixel, getOffset(x, y), bytesPerPixel);
    }
  }

  server.spawn('xwud', ['-noclick', '-raw', '-vis', 'default', '-geometry', '+0+0'], {
    input: dump,
  });
  const lastOffset = getOffset(width - 1, height - 1);
  await waitUntil(async () => {
    const current = await dumpRootWindow(server);
    return current.dump.readUInt16LE(lastOffset) === dump.readUInt16LE(lastOffset);
  });
}

/**
 * Covers the screen with a window that logs input. `getEvents` returns entries such as
 * "ButtonPress 1 at 100,50" and "KeyRelease Return".
 */
export async function recordInput(server: VncServer) {
  const xev = server.spawn('xev', ['-geometry', `${server.width}x${server.height}+0+0`]);
  let output = '';
  xev.stdout?.on('data', (chunk) => (output += chunk));
  await waitUntil(() => output.includes('Expose event'));

  return {
    getEvents: () =>
      [...output.matchAll(INPUT_EVENT_PATTERN)].map(([, type, x, y, button, keyName]) =>
        button ? `${type} ${button} at ${x},${y}` : `${type} ${keyName}`,
      ),
  };
}

/** Parses the XWD file of a little-endian TrueColor display. */
async function dumpRootWindow(server: VncServer) {
  const { stdout } = await server.run('xwd', ['-root', '-silent'], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  const dump = Buffer.from(stdout);
  const readField = (index: number) => dump.readUInt32BE(index * 4);
  const bytesPerPixel = readField(11) / 8;
  const bytesPerRow = readField(12);
  const imageOffset = readField(0) + readField(19) * XWD_COLOUR_BYTES;
  return {
    dump,
    width: readField(4),
    height: readField(5),
    bytesPerPixel,
    masks: [14, 15, 16].map(readField),
    getOffset: (x: number, y: number) => imageOffset + y * bytesPerRow + x * bytesPerPixel,
  };
}

/** Returns a pseudo-random 24-bit value. */
function hashToColour(seed: number) {
  const mixed = Math.imul(seed + 1, 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 8;
}
