/**
 * One WebSocket carries all TCP connections of a page, because Chromium opens WebSockets one at a
 * time and a LAN scan needs dozens at once. A message is a type byte, a 32-bit connection id and a
 * payload.
 */
const HEADER_LENGTH = 5;

export const MESSAGE_TYPES = {
  /** From the page, a request with `host:port` as its payload. From the bridge, the confirmation. */
  open: 0,
  data: 1,
  /** The payload is an error message, or empty after an orderly close. */
  close: 2,
};

export function encodeMessage(
  type: number,
  connectionId: number,
  payload: Uint8Array | string = '',
) {
  const bytes = typeof payload === 'string' ? new TextEncoder().encode(payload) : payload;
  const message = new Uint8Array(HEADER_LENGTH + bytes.length);
  const header = new DataView(message.buffer);
  header.setUint8(0, type);
  header.setUint32(1, connectionId);
  message.set(bytes, HEADER_LENGTH);
  return message;
}

export function decodeMessage(message: Uint8Array) {
  const header = new DataView(message.buffer, message.byteOffset, HEADER_LENGTH);
  return {
    type: header.getUint8(0),
    connectionId: header.getUint32(1),
    payload: message.subarray(HEADER_LENGTH),
  };
}
