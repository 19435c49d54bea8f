import { randomBytes, randomInt } from 'node:crypto';

import { chunk } from 'es-toolkit';

import type { UnitCredentials } from '../../functions/src/units/unit';

/** Has at most one character of each look-alike set: 0 O Q D, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V. */
const KEY_ALPHABET = '34679ACDEFHJKMNPRTWXY';
const KEY_LENGTH = 16;
const KEY_GROUP_LENGTH = 4;
const SECRET_BYTES = 20;

/** Keeps a spreadsheet from reading a secret as a number. */
const SECRET_PREFIX = 'phs_';

export function generateKey(): string {
  return Array.from(
    { length: KEY_LENGTH },
    () => KEY_ALPHABET[randomInt(KEY_ALPHABET.length)],
  ).join('');
}

export function formatKey(key: string): string {
  return chunk([...key], KEY_GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

export function generateCredentials(serial: string): UnitCredentials {
  const secret = SECRET_PREFIX + randomBytes(SECRET_BYTES).toString('hex');
  return { serial, key: generateKey(), secret };
}
