import des from 'des.js';

const KEY_BYTES = 8;

/** Encrypts `challenge` with DES, keyed by the first 8 bytes of `password`, each bit-reversed. */
export function encryptChallenge(challenge: Uint8Array, password: string): Uint8Array {
  const key = new Uint8Array(KEY_BYTES);
  key.set(new TextEncoder().encode(password).subarray(0, KEY_BYTES));
  const cipher = des.DES.create({ type: 'encrypt', key: key.map(reverseBits), padding: false });
  return Uint8Array.from(cipher.update(challenge));
}

function reverseBits(byte: number): number {
  let reversed = 0;
  for (let bit = 0; bit < 8; bit++) reversed = (reversed << 1) | ((byte >> bit) & 1);
  return reversed;
}
