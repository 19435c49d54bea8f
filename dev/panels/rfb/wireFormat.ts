export function encodeUint16(...values: number[]): Buffer {
  return Buffer.from(values.flatMap((value) => [value >> 8, value & 0xff]));
}

export function encodeUint32(value: number): Buffer {
  return encodeUint16(value >>> 16, value & 0xffff);
}

export function prefixLength(bytes: Buffer): Buffer {
  return Buffer.concat([encodeUint32(bytes.length), bytes]);
}
