import { createCipheriv, randomBytes } from 'node:crypto';
import type { Socket } from 'node:net';

import type { Access } from './desktop';
import type { ReadBytes } from './socketReader';
import { encodeUint32, prefixLength } from './wireFormat';

const PROTOCOL_VERSION = 'RFB 003.008\n';
const SECURITY_NONE = 1;
const SECURITY_VNC = 2;
const RESULT_OK = 0;
const RESULT_FAILED = 1;

export interface Credential {
  password: string;
  access: Access;
}

function reverseBits(byte: number): number {
  return parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2);
}

/** Independent of the app's client on purpose. Triple DES with three equal keys is single DES. */
function encryptChallenge(challenge: Buffer, password: string): Buffer {
  const key = Buffer.from(password.padEnd(8, '\0')).subarray(0, 8).map(reverseBits);
  const cipher = createCipheriv('des-ede3', Buffer.concat([key, key, key]), null);
  return cipher.setAutoPadding(false).update(challenge);
}

async function verifyPassword(socket: Socket, readBytes: ReadBytes, credentials: Credential[]) {
  const challenge = randomBytes(16);
  socket.write(challenge);
  const response = await readBytes(challenge.length);
  return credentials.find(({ password }) => encryptChallenge(challenge, password).equals(response))
    ?.access;
}

/**
 * Runs the RFB 3.8 handshake. Resolves to undefined after a wrong password. With no `credentials`,
 * every viewer may operate.
 */
export async function authenticateViewer(
  socket: Socket,
  readBytes: ReadBytes,
  credentials: Credential[],
): Promise<Access | undefined> {
  socket.write(PROTOCOL_VERSION);
  const version = (await readBytes(PROTOCOL_VERSION.length)).toString();
  if (version !== PROTOCOL_VERSION) {
    throw new Error(`Unsupported protocol version ${JSON.stringify(version)}`);
  }

  const securityType = credentials.length > 0 ? SECURITY_VNC : SECURITY_NONE;
  socket.write(Buffer.from([1, securityType]));
  const selectedType = (await readBytes(1)).readUInt8();
  if (selectedType !== securityType) throw new Error(`Unsupported security type ${selectedType}`);

  const access =
    securityType === SECURITY_VNC
      ? await verifyPassword(socket, readBytes, credentials)
      : 'operate';
  socket.write(encodeUint32(access ? RESULT_OK : RESULT_FAILED));
  if (!access) socket.write(prefixLength(Buffer.from('Authentication failed')));
  return access;
}
