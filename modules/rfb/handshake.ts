import type { VncServerInfo, VncTarget } from '../../src/platform/vncClient';
import type { ByteQueue } from './byteQueue';
import { assertWithinLimit, MAX_TEXT_BYTES } from './limits';
import type { Parser } from './parser';
import { PIXEL_FORMAT_BYTES, type PixelFormat, readPixelFormat } from './pixelFormat';
import { RfbError } from './rfbError';
import { encryptChallenge } from './vncAuthentication';

const SIGNATURE = 'RFB ';
const VERSION_BYTES = 8;
const CHALLENGE_BYTES = 16;
const SECURITY_INVALID = 0;
const SECURITY_NONE = 1;
const SECURITY_VNC = 2;
const RESULT_OK = 0;
const RESULT_TOO_MANY_ATTEMPTS = 2;
/** Asks the server to keep its other viewers connected. */
const SHARED_FLAG = 1;

type MinorVersion = 3 | 7 | 8;
type Write = (bytes: Uint8Array) => void;

interface ServerInit extends VncServerInfo {
  pixelFormat: PixelFormat;
}

export interface HandshakeResult extends ServerInit {
  /** The faster of two exchanges, since a busy thread on either side inflates one. */
  roundTripMs: number;
}

/** Runs the exchange from ProtocolVersion to ServerInit (RFC 6143, sections 7.1 to 7.3). */
export function* performHandshake(
  input: ByteQueue,
  write: Write,
  target: VncTarget,
): Parser<HandshakeResult> {
  const minorVersion = yield* readMinorVersion(input);
  write(new TextEncoder().encode(`${SIGNATURE}003.00${minorVersion}\n`));

  const [securityTypes, firstReplyMs] = yield* measureDuration(
    readSecurityTypes(input, minorVersion),
  );
  const securityType = chooseSecurityType(securityTypes, target);
  if (minorVersion >= 7) write(Uint8Array.of(securityType));
  if (securityType === SECURITY_VNC) {
    yield CHALLENGE_BYTES;
    write(encryptChallenge(input.readBytes(CHALLENGE_BYTES), target.password ?? ''));
  }
  if (securityType === SECURITY_VNC || minorVersion === 8) {
    yield* readSecurityResult(input, securityType);
  }

  write(Uint8Array.of(SHARED_FLAG));
  const [serverInit, lastReplyMs] = yield* measureDuration(readServerInit(input));
  return { ...serverInit, roundTripMs: Math.min(firstReplyMs, lastReplyMs) };
}

function* measureDuration<Result>(parser: Parser<Result>): Parser<[Result, durationMs: number]> {
  const startTime = performance.now();
  const result = yield* parser;
  return [result, performance.now() - startTime];
}

/** Returns the highest minor version of RFB 3 that both sides support. */
function* readMinorVersion(input: ByteQueue): Parser<MinorVersion> {
  const hasSignature = (yield* readText(input, SIGNATURE.length)) === SIGNATURE;
  const match = hasSignature && /^(\d{3})\.(\d{3})/.exec(yield* readText(input, VERSION_BYTES));
  if (!match) throw new RfbError('not-rfb', 'The server sent no RFB ProtocolVersion message');

  const [major, minor] = [Number(match[1]), Number(match[2])];
  if (major > 3 || minor >= 8) return 8;
  return minor === 7 ? 7 : 3;
}

function* readSecurityTypes(input: ByteQueue, minorVersion: MinorVersion): Parser<number[]> {
  if (minorVersion === 3) {
    yield 4;
    const securityType = input.readUint32();
    if (securityType !== SECURITY_INVALID) return [securityType];
  } else {
    yield 1;
    const typeCount = input.readUint8();
    yield typeCount;
    if (typeCount > 0) return Array.from(input.readBytes(typeCount));
  }
  const reason = yield* readLengthPrefixedText(input);
  throw new RfbError('connection-rejected', `The server rejected the connection: ${reason}`);
}

function chooseSecurityType(offered: number[], { password, requirePassword }: VncTarget): number {
  const offersNone = offered.includes(SECURITY_NONE);
  const offersVnc = offered.includes(SECURITY_VNC);
  if (offersVnc && password) return SECURITY_VNC;
  if (offersNone && !requirePassword) return SECURITY_NONE;
  if (offersVnc) throw new RfbError('password-required', 'The server requires a password');
  if (offersNone) {
    throw new RfbError('password-not-requested', 'The server offers no password authentication');
  }
  throw new RfbError('unsupported-security', `Unsupported security types: ${offered.join(', ')}`);
}

/** Ignores the reason text of a failure, which some servers omit. */
function* readSecurityResult(input: ByteQueue, securityType: number): Parser {
  yield 4;
  const result = input.readUint32();
  if (result === RESULT_OK) return;
  if (securityType === SECURITY_VNC && result !== RESULT_TOO_MANY_ATTEMPTS) {
    throw new RfbError('wrong-password', 'The server rejected the password');
  }
  throw new RfbError('connection-rejected', `The server sent SecurityResult ${result}`);
}

function* readServerInit(input: ByteQueue): Parser<ServerInit> {
  yield 4 + PIXEL_FORMAT_BYTES;
  const width = input.readUint16();
  const height = input.readUint16();
  const pixelFormat = readPixelFormat(input);
  // Some embedded servers send a fixed-size, NUL-padded C string.
  const [name = ''] = (yield* readLengthPrefixedText(input)).split('\0', 1);
  return { name, width, height, pixelFormat };
}

function* readLengthPrefixedText(input: ByteQueue): Parser<string> {
  yield 4;
  return yield* readText(input, input.readUint32());
}

function* readText(input: ByteQueue, byteCount: number): Parser<string> {
  assertWithinLimit('Text length', byteCount, MAX_TEXT_BYTES);
  yield byteCount;
  return new TextDecoder().decode(input.readBytes(byteCount));
}
