import { createServer } from 'node:net';

import { encodeUint16, encodeUint32, prefixLength } from '../../../dev/panels/rfb/wireFormat';

const SECURITY_NONE = 1;
const ENCODING_RAW = 0;

/** An RFB 3.3 server that ignores SetPixelFormat. Its screen is one row of 32-bit `pixels`. */
export function createFixedFormatServer({ shifts, pixels }) {
  const size = encodeUint16(pixels.length / 4, 1);
  const pixelFormat = Buffer.from([32, 24, 0, 1, 0, 255, 0, 255, 0, 255, ...shifts, 0, 0, 0]);
  const serverInit = Buffer.concat([size, pixelFormat, prefixLength(Buffer.from('PLC'))]);
  const update = Buffer.concat([
    encodeUint16(0, 1, 0, 0),
    size,
    encodeUint32(ENCODING_RAW),
    pixels,
  ]);

  return createServer((socket) => {
    const handshakeReplies = [encodeUint32(SECURITY_NONE), serverInit];
    socket.on('data', () => socket.write(handshakeReplies.shift() ?? update));
    socket.on('error', () => socket.destroy());
    socket.write('RFB 003.003\n');
  });
}
